import type { Language } from '../../src/i18n/languages';
import type { SqlDatabase } from '../../src/storage/sql-database';
import type { PreviewParameters } from '../parameters';
import type { FileStore } from '../services/create-file-store';
import { createBulkRows } from './create-bulk-rows';
import { createDemoData } from './create-demo-data';
import { createDemoScripts } from './create-demo-scripts';

const BULK_SCRIPT_COUNTS = { small: 10, large: 1000 };

/** Uses one statement, since a statement per row costs several messages to SQLite's worker. */
async function insertRows(database: SqlDatabase, table: string, rows: object[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const values = columns.map((column) => `value ->> '${column}'`);
  await database.runAsync(
    `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** Fills a migrated database with the data that `demo` selects, unless it has a script or take. */
export async function seedDatabase(
  database: SqlDatabase,
  files: FileStore,
  demo: PreviewParameters['demo'],
  language: Language,
): Promise<void> {
  if (demo === '0') return;
  const sql = 'SELECT id FROM scripts UNION ALL SELECT id FROM takes LIMIT 1';
  if ((await database.getAllAsync(sql, [])).length > 0) return;

  const now = Date.now();
  const scripts = createDemoScripts(language, now);
  const rowsByTable =
    demo === '1'
      ? await createDemoData(scripts, files, now)
      : createBulkRows(scripts, BULK_SCRIPT_COUNTS[demo], now);

  await database.withTransactionAsync(async () => {
    for (const [table, rows] of Object.entries(rowsByTable)) {
      await insertRows(database, table, rows);
    }
  });
}
