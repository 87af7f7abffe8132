import type { TestProject } from 'vitest/node';
import { createDatabase, dropDatabase } from './databases.js';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

export default async function setUpDatabase(project: TestProject) {
  const databaseUrl = await createDatabase(`test_${process.pid}`);
  project.provide('databaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
