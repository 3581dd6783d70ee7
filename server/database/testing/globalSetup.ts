// One PostgreSQL for the whole run. Each test file makes a database of its own in it.
import type { TestProject } from 'vitest/node';
import { hasPostgres, startPostgres } from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    /** Set for the run of the API's tests on PostgreSQL. */
    postgresUrl?: string;
  }
}

export default async function setUp(project: TestProject) {
  if (!hasPostgres) return;
  const { url, remove } = await startPostgres();
  project.provide('postgresUrl', url);
  return remove;
}
