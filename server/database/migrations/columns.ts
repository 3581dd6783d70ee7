// Kinds of column that the migrations share. Like them, these never change.
import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import { isPostgres } from '../tables';

type Column = ColumnDefinitionBuilder;

export const required = (column: Column) => column.notNull();
export const unique = (column: Column) => column.notNull().unique();
export const primary = (column: Column) => column.notNull().primaryKey();
export const ofUser = (column: Column) =>
  column.notNull().references('users.uid').onDelete('cascade');
export const ofPost = (column: Column) =>
  column.notNull().references('posts.id').onDelete('cascade');

/** A table whose `position` numbers its rows as they arrive, which each database spells its own way. */
export function createPagedTable(db: Kysely<unknown>, name: string) {
  const table = db.schema.createTable(name);
  return isPostgres(db)
    ? table.addColumn('position', 'bigint', (column) =>
        column.primaryKey().generatedByDefaultAsIdentity(),
      )
    : table.addColumn('position', 'integer', (column) => column.primaryKey().autoIncrement());
}
