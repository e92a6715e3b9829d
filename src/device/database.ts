import { openDatabaseAsync } from 'expo-sqlite';

import type { Repository } from '../storage/repository';
import { DATABASE_NAME } from '../storage/sql-database';
import { openSqliteRepository } from '../storage/sqlite-repository';

export async function openRepository(): Promise<Repository> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  try {
    return await openSqliteRepository(database);
  } catch (error) {
    // expo-sqlite caches open connections by path, so a retry would get this one again.
    await database.closeAsync().catch(console.warn);
    throw error;
  }
}
