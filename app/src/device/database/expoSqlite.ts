import { openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from './Database';

export async function connect(name: string): Promise<Connection> {
  const sqlite = await openDatabaseAsync(name);
  return {
    run: async (sql, params = []) => (await sqlite.runAsync(sql, [...params])).changes,
    all: (sql, params = []) => sqlite.getAllAsync(sql, [...params]),
    runScript: (sql) => sqlite.execAsync(sql),
    close: () => sqlite.closeAsync(),
  };
}
