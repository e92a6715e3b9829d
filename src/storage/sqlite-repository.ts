import { Mutex } from 'async-mutex';

import { migrateDatabase } from './migrations';
import type { ScriptSummary, TakeSummary } from './models';
import type { Repository } from './repository';
import type { SqlDatabase, SqlValue } from './sql-database';
import { insertRow, selectRows, updateRow, upsertRow, type Row } from './sql-rows';
import {
  COACHING_EVENTS,
  HIGHLIGHTS,
  listBooleanColumns,
  pickColumns,
  SAMPLES,
  SCRIPTS,
  SETTINGS,
  TAKES,
  type Table,
} from './sql-tables';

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

const SCRIPT_BOOLEANS = listBooleanColumns(SCRIPTS);
const TAKE_BOOLEANS = [...listBooleanColumns(TAKES), 'isBest'];

/** Migrates `database` and returns the repository on it. */
export async function openSqliteRepository(database: SqlDatabase): Promise<Repository> {
  await migrateDatabase(database);
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');

  // One connection with queued calls: a second connection would lack the foreign_keys pragma, and
  // an unqueued statement would join another call's transaction.
  const mutex = new Mutex();

  function runQuery<Model>(
    sql: string,
    parameters: SqlValue[],
    booleanColumns?: readonly string[],
  ): Promise<Model[]> {
    return mutex.runExclusive(() => selectRows<Model>(database, sql, parameters, booleanColumns));
  }

  function runTransaction(task: () => Promise<unknown>): Promise<void> {
    return mutex.runExclusive(() => database.withTransactionAsync(async () => void (await task())));
  }

  function readTable<Model>(
    table: Table<Model>,
    clause = '',
    parameters: SqlValue[] = [],
  ): Promise<Model[]> {
    const sql = `SELECT ${Object.keys(table.columns).join()} FROM ${table.name} ${clause}`;
    return runQuery<Model>(sql, parameters, listBooleanColumns(table));
  }

  async function insertTakeRows<Model extends Row>(
    table: Table<Model>,
    takeId: string,
    models: Model[],
  ): Promise<void> {
    for (const model of models) {
      await insertRow(database, table.name, { takeId, ...pickColumns(table, model) });
    }
  }

  function readTakes(clause: string, parameters: SqlValue[]): Promise<TakeSummary[]> {
    return runQuery<TakeSummary>(`${SELECT_TAKE_SUMMARIES} ${clause}`, parameters, TAKE_BOOLEANS);
  }

  return {
    listScripts: (limit) =>
      runQuery<ScriptSummary>(SELECT_SCRIPT_SUMMARIES, [limit], SCRIPT_BOOLEANS),

    async countScripts() {
      const [row] = await runQuery<{ count: number }>('SELECT COUNT(*) AS count FROM scripts', []);
      return row?.count ?? 0;
    },

    getScript: async (id) => (await readTable(SCRIPTS, 'WHERE id = ?', [id]))[0] ?? null,

    upsertScript: (script) =>
      runTransaction(() => upsertRow(database, SCRIPTS.name, pickColumns(SCRIPTS, script))),

    deleteScript: (id) =>
      runTransaction(() => database.runAsync('DELETE FROM scripts WHERE id = ?', [id])),

    listTakes(filter, limit) {
      if (filter.kind === 'all') return readTakes(NEWEST_FIRST, [limit]);
      const scriptId = filter.kind === 'script' ? filter.scriptId : null;
      return readTakes(`WHERE scriptId IS ? ${NEWEST_FIRST}`, [scriptId, limit]);
    },

    listTakeFiles: () =>
      runQuery('SELECT id, filePath, state, thumbPath FROM takes ORDER BY createdAt, id', []),

    getTake: async (id) => (await readTakes('WHERE id = ?', [id]))[0] ?? null,

    async getStorageUsage() {
      const [usage] = await runQuery<{ takeCount: number; sizeBytes: number }>(
        'SELECT COUNT(*) AS takeCount, TOTAL(sizeBytes) AS sizeBytes FROM takes',
        [],
      );
      return usage ?? { takeCount: 0, sizeBytes: 0 };
    },

    createTake: (take) =>
      runTransaction(() => insertRow(database, TAKES.name, pickColumns(TAKES, take))),

    updateTake: (id, changes, highlights) =>
      runTransaction(async () => {
        await updateRow(database, TAKES.name, id, pickColumns(TAKES, changes));
        if (highlights === undefined) return;
        const takes = await database.getAllAsync('SELECT id FROM takes WHERE id = ?', [id]);
        if (takes.length === 0) return;
        await database.runAsync('DELETE FROM highlights WHERE takeId = ?', [id]);
        await insertTakeRows(HIGHLIGHTS, id, highlights);
      }),

    appendAnalysis: (takeId, samples, events) =>
      runTransaction(async () => {
        await insertTakeRows(SAMPLES, takeId, samples);
        await insertTakeRows(COACHING_EVENTS, takeId, events);
      }),

    listSamples: (takeId) => readTable(SAMPLES, 'WHERE takeId = ? ORDER BY tMs', [takeId]),

    listCoachingEvents: (takeId) =>
      readTable(COACHING_EVENTS, 'WHERE takeId = ? ORDER BY tMs, role', [takeId]),

    listHighlights: (takeId) => readTable(HIGHLIGHTS, 'WHERE takeId = ? ORDER BY rank', [takeId]),

    discardTake: (id) =>
      runTransaction(() => database.runAsync('DELETE FROM takes WHERE id = ?', [id])),

    deleteTakes: (ids) =>
      runTransaction(async () => {
        const selection = 'FROM takes WHERE id IN (SELECT value FROM json_each(?))';
        const parameters = [JSON.stringify(ids)];
        await database.runAsync(
          `INSERT OR REPLACE INTO tombstones SELECT id, filePath ${selection}`,
          parameters,
        );
        await database.runAsync(`DELETE ${selection}`, parameters);
      }),

    listTombstones: () => runQuery('SELECT id, filePath FROM tombstones ORDER BY id', []),

    deleteTombstone: (id) =>
      runTransaction(() => database.runAsync('DELETE FROM tombstones WHERE id = ?', [id])),

    readSettings: async () => (await readTable(SETTINGS))[0] ?? null,

    writeSettings: (settings) =>
      runTransaction(() =>
        upsertRow(database, SETTINGS.name, { id: 1, ...pickColumns(SETTINGS, settings) }),
      ),
  };
}
