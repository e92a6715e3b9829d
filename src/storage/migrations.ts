import type { SqlDatabase } from './sql-database';

/** Entry n upgrades schema version n to n + 1. A released entry is never edited. */
const MIGRATIONS = [
  `CREATE TABLE scripts (
     id TEXT PRIMARY KEY NOT NULL,
     title TEXT NOT NULL,
     wpm INTEGER NOT NULL,
     isSample INTEGER NOT NULL,
     createdAt INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL,
     body TEXT NOT NULL
   );
   CREATE INDEX scriptsByUpdate ON scripts (updatedAt, id);

   CREATE TABLE takes (
     id TEXT PRIMARY KEY NOT NULL,
     scriptId TEXT REFERENCES scripts (id) ON DELETE SET NULL,
     filePath TEXT NOT NULL UNIQUE,
     thumbPath TEXT,
     durationMs INTEGER NOT NULL,
     sizeBytes INTEGER NOT NULL,
     state TEXT NOT NULL,
     stopReason TEXT,
     totalScore INTEGER,
     grade TEXT,
     framing INTEGER,
     lighting INTEGER,
     audio INTEGER,
     delivery INTEGER,
     savedToGallery INTEGER NOT NULL,
     createdAt INTEGER NOT NULL
   );
   CREATE INDEX takesByCreation ON takes (createdAt, id);
   CREATE INDEX takesByScript ON takes (scriptId, createdAt, id);
   CREATE INDEX takesByScore ON takes (scriptId, totalScore DESC, createdAt, id);

   CREATE TABLE samples (
     takeId TEXT NOT NULL REFERENCES takes (id) ON DELETE CASCADE,
     tMs INTEGER NOT NULL,
     framing INTEGER NOT NULL,
     lighting INTEGER NOT NULL,
     audio INTEGER,
     live INTEGER NOT NULL,
     faceFound INTEGER NOT NULL,
     faceX REAL NOT NULL,
     faceY REAL NOT NULL,
     faceW REAL NOT NULL,
     faceH REAL NOT NULL,
     meanLuminance REAL,
     dbfs REAL,
     voiced INTEGER NOT NULL,
     noisy INTEGER NOT NULL,
     prompterRunning INTEGER NOT NULL,
     lineIndex INTEGER,
     PRIMARY KEY (takeId, tMs)
   ) WITHOUT ROWID;

   CREATE TABLE highlights (
     takeId TEXT NOT NULL REFERENCES takes (id) ON DELETE CASCADE,
     rank INTEGER NOT NULL,
     startMs INTEGER NOT NULL,
     endMs INTEGER NOT NULL,
     score INTEGER NOT NULL,
     thumbPath TEXT,
     scriptLine TEXT,
     PRIMARY KEY (takeId, rank)
   );

   CREATE TABLE coachingEvents (
     takeId TEXT NOT NULL REFERENCES takes (id) ON DELETE CASCADE,
     tMs INTEGER NOT NULL,
     role TEXT NOT NULL,
     code TEXT NOT NULL,
     messageKey TEXT NOT NULL,
     PRIMARY KEY (takeId, tMs, role)
   ) WITHOUT ROWID;

   CREATE TABLE tombstones (
     id TEXT PRIMARY KEY NOT NULL,
     filePath TEXT NOT NULL
   );

   CREATE TABLE settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     language TEXT NOT NULL,
     defaultWpm INTEGER NOT NULL,
     showBrackets INTEGER NOT NULL,
     showEyeline INTEGER NOT NULL,
     showGrid INTEGER NOT NULL,
     showPrompter INTEGER NOT NULL,
     directorOn INTEGER NOT NULL,
     soundOn INTEGER NOT NULL,
     countdownSeconds INTEGER NOT NULL,
     prompterTextSize TEXT NOT NULL,
     voicePacing INTEGER NOT NULL
   );`,
];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database schema version ${version} is newer than version ${MIGRATIONS.length}.`);
  }
}

/** Applies each missing migration in its own transaction. Leaves a newer database untouched. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  for (const [offset, migration] of MIGRATIONS.slice(version).entries()) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${migration} PRAGMA user_version = ${version + offset + 1};`),
    );
  }
}
