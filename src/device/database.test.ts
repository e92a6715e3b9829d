import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { NewerDatabaseError } from '../storage/migrations';
import { openRepository } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Makes the next open return an empty database of `schemaVersion`. */
function prepareDatabase(schemaVersion: number) {
  const database = {
    execAsync: jest.fn(async () => {}),
    getAllAsync: async (sql: string) =>
      sql.includes('user_version') ? [{ user_version: schemaVersion }] : [],
    withTransactionAsync: (task: () => Promise<void>) => task(),
    closeAsync: jest.fn(async () => {}),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValueOnce(database as unknown as SQLiteDatabase);
  return database;
}

test('keeps the connection of a working database open', async () => {
  const database = prepareDatabase(0);
  await openRepository();
  expect(database.closeAsync).not.toHaveBeenCalled();
});

test('rejects a newer database without writing to it', async () => {
  const database = prepareDatabase(999);
  await expect(openRepository()).rejects.toThrow(NewerDatabaseError);
  expect(database.execAsync).not.toHaveBeenCalled();
});

test('closes the connection after a failed migration', async () => {
  const database = prepareDatabase(0);
  database.execAsync.mockRejectedValue(new Error('disk I/O error'));
  await expect(openRepository()).rejects.toThrow('disk I/O error');
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});

test('opens on a retry after a failure', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('unable to open database file'));
  await expect(openRepository()).rejects.toThrow();
  prepareDatabase(0);
  const repository = await openRepository();
  expect(await repository.listScripts(10)).toEqual([]);
});
