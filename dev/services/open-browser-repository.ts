import { openDatabaseAsync } from 'expo-sqlite';

import type { Language } from '../../src/i18n/languages';
import { DEFAULT_WPM } from '../../src/prompter/pace';
import { NewerDatabaseError } from '../../src/storage/migrations';
import type { ScriptSummary } from '../../src/storage/models';
import type { Repository } from '../../src/storage/repository';
import { DATABASE_NAME } from '../../src/storage/sql-database';
import { openSqliteRepository } from '../../src/storage/sqlite-repository';
import { waitForever } from '../delays';
import { exemptFromRecovery } from '../demo/exempt-from-recovery';
import { seedDatabase } from '../demo/seed-database';
import type { PreviewParameters } from '../parameters';
import type { FileStore } from './create-file-store';

const NEWER_SCHEMA_VERSION = 999;

/** React throws when it renders an object as text. */
const CORRUPT_SCRIPT: ScriptSummary = {
  id: 'corrupt',
  title: {} as string,
  body: '',
  wpm: DEFAULT_WPM,
  isSample: false,
  createdAt: 0,
  updatedAt: 0,
  bestScore: null,
};

function rejectOperation(): Promise<never> {
  return Promise.reject(new Error('The database URL parameter simulates this failure.'));
}

/** The repository methods that each value of the `database` parameter replaces. */
const FAULTS = {
  normal: {},
  slow: { listScripts: waitForever, listTakes: waitForever },
  readError: { listScripts: rejectOperation, listTakes: rejectOperation },
  writeError: { upsertScript: rejectOperation },
  corrupt: { listScripts: async () => [CORRUPT_SCRIPT], countScripts: async () => 1 },
} satisfies Record<string, Partial<Repository>>;

/** Opens the app's own repository on expo-sqlite's web build, with any simulated fault. */
export async function openBrowserRepository(
  parameters: PreviewParameters,
  files: FileStore,
  demoLanguage: Language,
): Promise<Repository> {
  if (parameters.database === 'broken') return rejectOperation();
  if (parameters.database === 'newer') throw new NewerDatabaseError(NEWER_SCHEMA_VERSION);

  const database = await openDatabaseAsync(DATABASE_NAME);
  const repository = await openSqliteRepository(database);
  await seedDatabase(database, files, parameters.demo, demoLanguage);
  return { ...exemptFromRecovery(repository), ...FAULTS[parameters.database] };
}
