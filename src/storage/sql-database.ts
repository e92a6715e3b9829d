export type SqlValue = string | number | null;

/** The part of expo-sqlite's SQLiteDatabase that the repository uses. */
export type SqlDatabase = {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  /** BEGIN and COMMIT on the shared connection, so callers must not overlap. */
  withTransactionAsync: (task: () => Promise<void>) => Promise<void>;
};

export const DATABASE_NAME = 'takelumi.db';
