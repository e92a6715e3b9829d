import type { SqlDatabase, SqlValue } from './sql-database';

/** A model whose field names are its table's column names. */
export type Row = Record<string, SqlValue | boolean>;

function encodeValues(row: Row): SqlValue[] {
  return Object.values(row).map((value) => (typeof value === 'boolean' ? Number(value) : value));
}

/** Reads rows and converts `booleanColumns` from SQLite's 0 and 1. */
export async function selectRows<Model>(
  database: SqlDatabase,
  sql: string,
  parameters: SqlValue[],
  booleanColumns: readonly string[] = [],
): Promise<Model[]> {
  const rows = await database.getAllAsync<Row>(sql, parameters);
  for (const row of rows) {
    for (const column of booleanColumns) row[column] = row[column] === 1;
  }
  return rows as Model[];
}

function createInsertSql(table: string, row: Row): string {
  const columns = Object.keys(row);
  return `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`;
}

export async function insertRow(database: SqlDatabase, table: string, row: Row): Promise<void> {
  await database.runAsync(createInsertSql(table, row), encodeValues(row));
}

/** Updates in place on a conflict of `id`. INSERT OR REPLACE would trigger ON DELETE actions. */
export async function upsertRow(database: SqlDatabase, table: string, row: Row): Promise<void> {
  const assignments = Object.keys(row).map((column) => `${column} = excluded.${column}`);
  await database.runAsync(
    `${createInsertSql(table, row)} ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    encodeValues(row),
  );
}

export async function updateRow(
  database: SqlDatabase,
  table: string,
  id: string,
  changes: Row,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  if (assignments.length === 0) return;
  await database.runAsync(`UPDATE ${table} SET ${assignments.join()} WHERE id = ?`, [
    ...encodeValues(changes),
    id,
  ]);
}
