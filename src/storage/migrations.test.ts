import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildScript } from '../../test/builders/models';
import { openMemoryDatabase } from '../../test/open-memory-database';
import { NewerDatabaseError } from './migrations';
import type { Repository } from './repository';
import type { SqlDatabase } from './sql-database';
import { openSqliteRepository } from './sqlite-repository';

const VERSION_1_SQL = readFileSync(
  join(__dirname, '../../test/fixtures/schema-version-1.sql'),
  'utf8',
);

async function openVersion1Database() {
  const database = await openMemoryDatabase();
  await database.execAsync(VERSION_1_SQL);
  return database;
}

async function readSchema(database: SqlDatabase) {
  const rows = await database.getAllAsync<{ sql: string }>(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
    [],
  );
  return {
    version: await database.getAllAsync('PRAGMA user_version', []),
    statements: rows.map(({ sql }) => sql.replace(/\s+/g, ' ')),
  };
}

test('keeps its rows when it is opened again', async () => {
  const database = await openMemoryDatabase();
  await (await openSqliteRepository(database)).upsertScript(buildScript('a'));
  const repository = await openSqliteRepository(await openMemoryDatabase(database.exportBytes()));
  expect(await repository.getScript('a')).toEqual(buildScript('a'));
});

test('refuses a newer database and leaves its bytes unchanged', async () => {
  const database = await openVersion1Database();
  await database.execAsync('PRAGMA user_version = 999');
  const bytes = database.exportBytes();

  await expect(openSqliteRepository(database)).rejects.toThrow(NewerDatabaseError);
  expect(Buffer.compare(database.exportBytes(), bytes)).toBe(0);
});

test.each([
  ['an overwritten header', (bytes: Uint8Array) => bytes.fill(0xff, 0, 100)],
  ['an overwritten schema page', (bytes: Uint8Array) => bytes.fill(0xff, 100, 4096)],
  ['a truncated end', (bytes: Uint8Array) => bytes.slice(0, 5000)],
])(
  'refuses a file with %s on every attempt instead of resetting it',
  async (_description, corruptBytes) => {
    const bytes = corruptBytes((await openVersion1Database()).exportBytes());
    const database = await openMemoryDatabase(bytes);

    await expect(openSqliteRepository(database)).rejects.toThrow(/not a database|malformed/);
    await expect(openSqliteRepository(database)).rejects.toThrow(/not a database|malformed/);
  },
);

test('rolls back a migration that fails halfway', async () => {
  const database = await openMemoryDatabase();
  await database.execAsync('CREATE TABLE settings (name TEXT)');
  const schema = await readSchema(database);

  await expect(openSqliteRepository(database)).rejects.toThrow('settings already exists');
  expect(await readSchema(database)).toEqual(schema);
});

describe('a database of schema version 1', () => {
  let database: SqlDatabase;
  let repository: Repository;

  beforeEach(async () => {
    database = await openVersion1Database();
    repository = await openSqliteRepository(database);
  });

  test('migrates to the schema of a new database', async () => {
    const newDatabase = await openMemoryDatabase();
    await openSqliteRepository(newDatabase);
    expect(await readSchema(database)).toEqual(await readSchema(newDatabase));
  });

  test('passes the integrity check', async () => {
    expect(await database.getAllAsync('PRAGMA integrity_check', [])).toEqual([
      { integrity_check: 'ok' },
    ]);
  });

  test('passes the foreign key check', async () => {
    expect(await database.getAllAsync('PRAGMA foreign_key_check', [])).toEqual([]);
  });

  test('keeps its scripts', async () => {
    expect(await repository.listScripts(10)).toMatchObject([
      {
        id: 'script-1',
        title: "Maya's launch 🎬",
        body: 'Hello, 100% of you.\n[smile] Here is the news.',
        wpm: 150,
        isSample: false,
        createdAt: 1790000000000,
        updatedAt: 1790000300000,
        bestScore: 72,
      },
      { id: 'script-2', title: '첫 번째 대본', body: '안녕하세요', isSample: true },
    ]);
  });

  test('keeps its takes', async () => {
    expect(await repository.listTakes({ kind: 'all' }, 10)).toMatchObject([
      { id: 'take-3', scriptId: null, state: 'failed', stopReason: 'recovered', sizeBytes: 4e9 },
      { id: 'take-2', scriptId: 'script-1', state: 'recording', stopReason: null, grade: null },
      {
        id: 'take-1',
        scriptId: 'script-1',
        filePath: 'takes/take-1.mov',
        thumbPath: 'thumbnails/take-1.jpg',
        durationMs: 1020,
        sizeBytes: 1100000,
        state: 'ready',
        stopReason: 'user',
        totalScore: 72,
        grade: 'C',
        framing: 45,
        lighting: 80,
        audio: 85,
        delivery: 84,
        savedToGallery: true,
        createdAt: 1790000400000,
      },
    ]);
  });

  test('keeps its samples', async () => {
    expect(await repository.listSamples('take-1')).toMatchObject([
      {
        tMs: 0,
        framing: 90,
        lighting: 80,
        audio: 70,
        live: 81,
        faceFound: true,
        faceX: 0.3,
        faceY: 0.21,
        faceW: 0.4,
        faceH: 0.35,
        meanLuminance: 0.5,
        dbfs: -8.25,
        voiced: true,
        noisy: false,
        prompterRunning: true,
        lineIndex: 0,
      },
      { tMs: 500, faceFound: false, meanLuminance: null, noisy: true, lineIndex: 1 },
    ]);
    expect(await repository.listSamples('take-2')).toMatchObject([
      { audio: null, dbfs: null, lineIndex: null },
    ]);
  });

  test('keeps its highlights', async () => {
    expect(await repository.listHighlights('take-1')).toMatchObject([
      {
        rank: 1,
        startMs: 0,
        endMs: 1020,
        score: 75,
        thumbPath: 'thumbnails/take-1-1.jpg',
        scriptLine: 'Hello, 100% of you.',
      },
    ]);
  });

  test('keeps its coaching events', async () => {
    expect(await repository.listCoachingEvents('take-1')).toMatchObject([
      { tMs: 1000, role: 'director', code: 'noFace', messageKey: 'coaching.noFace' },
    ]);
  });

  test('keeps its tombstones', async () => {
    expect(await repository.listTombstones()).toEqual([
      { id: 'take-0', filePath: 'takes/take-0.mov' },
    ]);
  });

  test('keeps its settings', async () => {
    expect(await repository.readSettings()).toMatchObject({
      language: 'ko',
      defaultWpm: 165,
      showBrackets: true,
      showEyeline: false,
      showGrid: true,
      showPrompter: false,
      directorOn: true,
      soundOn: false,
      countdownSeconds: 10,
      prompterTextSize: 'large',
      voicePacing: true,
    });
  });
});
