import type { OpenDatabase } from './Database';
import { connect } from './expoSqlite';
import { prepareDatabase } from './prepareDatabase';

export const openDatabase: OpenDatabase = async (name, migrations) =>
  prepareDatabase(await connect(name), migrations);
