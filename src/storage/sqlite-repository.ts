import { Mutex } from 'async-mutex';

import type { Sample } from '../analysis/types';
import { migrateDatabase } from './migrations';
import type { Script, ScriptSummary, Settings, TakeSummary } from './models';
import type { Repository } from './repository';
import type { SqlDatabase, SqlValue } from './sql-database';
import { insertRow, selectRows, updateRow, upsertRow } from './sql-rows';

const SELECT_SCRIPT_SUMMARIES = `
  SELECT *, (SELECT MAX(totalScore) FROM takes WHERE scriptId = scripts.id) AS bestScore
  FROM scripts ORDER BY updatedAt DESC, id DESC LIMIT ?`;

const SIBLING_TAKES = `
  FROM takes AS sibling WHERE sibling.scriptId = takes.scriptId AND sibling.totalScore IS NOT NULL`;

const SELECT_TAKE_SUMMARIES = `
  SELECT takes.*,
    (SELECT title FROM scripts WHERE scripts.id = takes.scriptId) AS scriptTitle,
    (SELECT sibling.totalScore ${SIBLING_TAKES} AND sibling.createdAt < takes.createdAt
      ORDER BY sibling.createdAt DESC, sibling.id DESC LIMIT 1) AS previousScore,
    takes.id = (SELECT sibling.id ${SIBLING_TAKES}
      ORDER BY sibling.totalScore DESC, sibling.createdAt, sibling.id LIMIT 1)
      AND EXISTS (SELECT 1 ${SIBLING_TAKES} AND sibling.id <> takes.id) AS isBest
  FROM takes`;

const NEWEST_FIRST = 'ORDER BY createdAt DESC, id DESC LIMIT ?';

const SELECT_SAMPLES = `
  SELECT tMs, framing, lighting, audio, live, faceFound, faceX, faceY, faceW, faceH, meanLuminance,
    dbfs, voiced, noisy, prompterRunning, lineIndex
  FROM samples WHERE takeId = ? ORDER BY tMs`;

const SELECT_SETTINGS = `
  SELECT language, defaultWpm, showBrackets, showEyeline, showGrid, showPrompter, directorOn,
    soundOn, countdownSeconds, prompterTextSize, voicePacing
  FROM settings`;

const SCRIPT_BOOLEANS = ['isSample'] as const;
const TAKE_BOOLEANS = ['savedToGallery', 'isBest'] as const;
const SAMPLE_BOOLEANS = ['faceFound', 'voiced', 'noisy', 'prompterRunning'] as const;
const SETTINGS_BOOLEANS = [
  'showBrackets',
  'showEyeline',
  'showGrid',
  'showPrompter',
  'directorOn',
  'soundOn',
  'voicePacing',
] as const;

/** Migrates `database` and returns the repository on it. */
export async function openSqliteRepository(database: SqlDatabase): Promise<Repository> {
  await migrateDatabase(database);
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');

  // One connection with queued calls: a second connection would lack the foreign_keys pragma, and
  // an unqueued statement would join another call's transaction.
  const mutex = new Mutex();

  function read<Model>(
    sql: string,
    parameters: SqlValue[],
    booleanColumns?: readonly (keyof Model & string)[],
  ): Promise<Model[]> {
    return mutex.runExclusive(() => selectRows<Model>(database, sql, parameters, booleanColumns));
  }

  function write(task: () => Promise<unknown>): Promise<void> {
    return mutex.runExclusive(() => database.withTransactionAsync(async () => void (await task())));
  }

  function readTakes(clause: string, parameters: SqlValue[]): Promise<TakeSummary[]> {
    return read<TakeSummary>(`${SELECT_TAKE_SUMMARIES} ${clause}`, parameters, TAKE_BOOLEANS);
  }

  return {
    listScripts: (limit) => read<ScriptSummary>(SELECT_SCRIPT_SUMMARIES, [limit], SCRIPT_BOOLEANS),

    async countScripts() {
      const [row] = await read<{ count: number }>('SELECT COUNT(*) AS count FROM scripts', []);
      return row?.count ?? 0;
    },

    async getScript(id) {
      const rows = await read<Script>('SELECT * FROM scripts WHERE id = ?', [id], SCRIPT_BOOLEANS);
      return rows[0] ?? null;
    },

    upsertScript: (script) => write(() => upsertRow(database, 'scripts', script)),

    deleteScript: (id) => write(() => database.runAsync('DELETE FROM scripts WHERE id = ?', [id])),

    listTakes(filter, limit) {
      if (filter.kind === 'all') return readTakes(NEWEST_FIRST, [limit]);
      const scriptId = filter.kind === 'script' ? filter.scriptId : null;
      return readTakes(`WHERE scriptId IS ? ${NEWEST_FIRST}`, [scriptId, limit]);
    },

    listTakeFiles: () => read('SELECT id, filePath, state, thumbPath FROM takes', []),

    getTake: async (id) => (await readTakes('WHERE id = ?', [id]))[0] ?? null,

    async getStorageUsage() {
      const [usage] = await read<{ takeCount: number; sizeBytes: number }>(
        'SELECT COUNT(*) AS takeCount, TOTAL(sizeBytes) AS sizeBytes FROM takes',
        [],
      );
      return usage ?? { takeCount: 0, sizeBytes: 0 };
    },

    createTake: (take) => write(() => insertRow(database, 'takes', take)),

    updateTake: (id, changes, highlights) =>
      write(async () => {
        await updateRow(database, 'takes', id, changes);
        if (highlights === undefined) return;
        const takes = await database.getAllAsync('SELECT id FROM takes WHERE id = ?', [id]);
        if (takes.length === 0) return;
        await database.runAsync('DELETE FROM highlights WHERE takeId = ?', [id]);
        for (const highlight of highlights) {
          await insertRow(database, 'highlights', { takeId: id, ...highlight });
        }
      }),

    appendAnalysis: (takeId, samples, events) =>
      write(async () => {
        for (const sample of samples) await insertRow(database, 'samples', { takeId, ...sample });
        for (const event of events) {
          await insertRow(database, 'coachingEvents', { takeId, ...event });
        }
      }),

    listSamples: (takeId) => read<Sample>(SELECT_SAMPLES, [takeId], SAMPLE_BOOLEANS),

    listCoachingEvents: (takeId) =>
      read(
        'SELECT tMs, role, code, messageKey FROM coachingEvents WHERE takeId = ? ORDER BY tMs, role',
        [takeId],
      ),

    listHighlights: (takeId) =>
      read(
        `SELECT rank, startMs, endMs, score, thumbPath, scriptLine
         FROM highlights WHERE takeId = ? ORDER BY rank`,
        [takeId],
      ),

    deleteTakes: (ids) =>
      write(async () => {
        const selection = 'FROM takes WHERE id IN (SELECT value FROM json_each(?))';
        const parameters = [JSON.stringify(ids)];
        await database.runAsync(
          `INSERT INTO tombstones SELECT id, filePath ${selection}`,
          parameters,
        );
        await database.runAsync(`DELETE ${selection}`, parameters);
      }),

    listTombstones: () => read('SELECT id, filePath FROM tombstones', []),

    deleteTombstone: (id) =>
      write(() => database.runAsync('DELETE FROM tombstones WHERE id = ?', [id])),

    readSettings: async () =>
      (await read<Settings>(SELECT_SETTINGS, [], SETTINGS_BOOLEANS))[0] ?? null,

    writeSettings: (settings) =>
      write(() => upsertRow(database, 'settings', { id: 1, ...settings })),
  };
}
