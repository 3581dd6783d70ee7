// The operator's rules, privacy page and contact. They are in the database, so that every server
// shows the same and a backup holds them.
import type { Policies } from '@core/community';
import type { Database } from '../database/tables';

export async function readPolicies(db: Database): Promise<Policies> {
  const policies: Policies = { rules: null, privacy: null, contact: null };
  for (const { name, text } of await db.selectFrom('policies').selectAll().execute()) {
    policies[name] = text;
  }
  return policies;
}

export async function setPolicy(db: Database, name: keyof Policies, text: string | null) {
  await db.deleteFrom('policies').where('name', '=', name).execute();
  if (text !== null) await db.insertInto('policies').values({ name, text }).execute();
}
