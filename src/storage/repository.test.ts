import {
  buildEvent,
  buildHighlight,
  buildSample,
  buildScript,
  buildTake,
} from '../../test/builders/models';
import { createMemoryRepository } from '../../test/fakes/memory-repository';
import { openMemoryDatabase } from '../../test/open-memory-database';
import { DEFAULT_SETTINGS } from '../settings/settings-store';
import type { TakeFilter } from './models';
import type { Repository } from './repository';
import { openSqliteRepository } from './sqlite-repository';

const ALL: TakeFilter = { kind: 'all' };

describe.each([
  ['SQLite', async () => openSqliteRepository(await openMemoryDatabase())],
  ['in-memory', async () => createMemoryRepository()],
])('the %s repository', (_name, openRepository) => {
  let repository: Repository;

  beforeEach(async () => {
    repository = await openRepository();
  });

  async function listTakeIds(filter = ALL, limit = 10) {
    return (await repository.listTakes(filter, limit)).map(({ id }) => id);
  }

  /** Creates a script with one take for each total, oldest first. */
  async function createScoredTakes(scriptId: string, totalScores: (number | null)[]) {
    await repository.upsertScript(buildScript(scriptId));
    for (const [index, totalScore] of totalScores.entries()) {
      await repository.createTake(
        buildTake(`${scriptId}${index}`, { scriptId, totalScore, createdAt: index }),
      );
    }
  }

  async function listOldestFirst(scriptId: string) {
    return (await repository.listTakes({ kind: 'script', scriptId }, 10)).reverse();
  }

  async function createAnalyzedTake(id: string) {
    await repository.createTake(buildTake(id));
    await repository.appendAnalysis(id, [buildSample(0)], [buildEvent(500)]);
    await repository.updateTake(id, { state: 'ready' }, [buildHighlight(1)]);
  }

  async function listAnalysisRows(id: string) {
    return [
      ...(await repository.listSamples(id)),
      ...(await repository.listCoachingEvents(id)),
      ...(await repository.listHighlights(id)),
    ];
  }

  test('starts empty', async () => {
    expect(await repository.countScripts()).toBe(0);
    expect(await repository.getScript('a')).toBeNull();
    expect(await repository.getTake('a')).toBeNull();
    expect(await repository.getStorageUsage()).toEqual({ takeCount: 0, sizeBytes: 0 });
    expect(await repository.readSettings()).toBeNull();
  });

  describe('scripts', () => {
    test('replaces a script that has the same id', async () => {
      const edited = buildScript('a', {
        title: 'Edited',
        wpm: 90,
        isSample: true,
        updatedAt: 2000,
      });
      await repository.upsertScript(buildScript('a'));
      await repository.upsertScript(edited);
      expect(await repository.getScript('a')).toStrictEqual(edited);
      expect(await repository.countScripts()).toBe(1);
    });

    test('lists the newest edits first up to the limit, and breaks ties by id', async () => {
      for (const [id, updatedAt] of Object.entries({ a: 3, b: 1, c: 2, d: 2 })) {
        await repository.upsertScript(buildScript(id, { updatedAt }));
      }
      expect((await repository.listScripts(3)).map(({ id }) => id)).toEqual(['a', 'd', 'c']);
    });

    test('reports the best score of each script', async () => {
      await createScoredTakes('a', [70, 91, null, 80]);
      await createScoredTakes('b', [null]);
      expect(await repository.listScripts(10)).toMatchObject([
        { id: 'b', bestScore: null },
        { id: 'a', bestScore: 91 },
      ]);
    });

    test('keeps takes linked when their script is edited', async () => {
      await createScoredTakes('a', [70]);
      await repository.upsertScript(buildScript('a', { title: 'Edited' }));
      expect(await repository.getTake('a0')).toMatchObject({
        scriptId: 'a',
        scriptTitle: 'Edited',
      });
    });

    test('keeps and unlinks the takes of a deleted script', async () => {
      await createScoredTakes('a', [70]);
      await repository.deleteScript('a');
      expect(await repository.getScript('a')).toBeNull();
      expect(await repository.getTake('a0')).toMatchObject({ scriptId: null, scriptTitle: null });
    });

    test('stores only the script fields of a summary', async () => {
      const summary = { ...buildScript('a'), bestScore: 90 };
      await repository.upsertScript(summary);
      expect(await repository.getScript('a')).toStrictEqual(buildScript('a'));
    });
  });

  test.each([
    `It's "quoted" \\ and \`ticked\``,
    '100% _of_ ? :name $1 @value',
    "'); DROP TABLE takes; --",
    '👩🏽‍🎤 안녕하세요 こんにちは 你好 שלום',
    '007',
    '1e3',
    'NULL',
    '  two\r\nlines\t',
    '',
  ])('returns the text %j unchanged', async (text) => {
    await repository.upsertScript(buildScript('a', { title: text, body: text }));
    await repository.createTake(buildTake('t', { scriptId: 'a' }));
    await repository.updateTake('t', {}, [buildHighlight(1, { scriptLine: text })]);

    expect(await repository.getScript('a')).toMatchObject({ title: text, body: text });
    expect(await repository.getTake('t')).toMatchObject({ scriptTitle: text });
    expect(await repository.listHighlights('t')).toMatchObject([{ scriptLine: text }]);
  });

  describe('takes', () => {
    test('returns every field of a take', async () => {
      const take = buildTake('t', {
        thumbPath: 'thumbnails/t.jpg',
        durationMs: 1_800_000,
        sizeBytes: 4e9,
        state: 'ready',
        stopReason: 'durationLimit',
        totalScore: 85,
        grade: 'B',
        framing: 91,
        lighting: 82,
        audio: 83,
        delivery: 84,
        savedToGallery: true,
        createdAt: 1_800_000_000_000,
      });
      await repository.createTake(take);
      expect(await repository.getTake('t')).toStrictEqual({
        ...take,
        scriptTitle: null,
        previousScore: null,
        isBest: false,
      });
    });

    test('lists the newest takes first up to the limit, and breaks ties by id', async () => {
      for (const [id, createdAt] of Object.entries({ a: 3, b: 1, c: 2, d: 2 })) {
        await repository.createTake(buildTake(id, { createdAt }));
      }
      expect(await listTakeIds(ALL, 3)).toEqual(['a', 'd', 'c']);
    });

    test.each<[TakeFilter, string]>([
      [{ kind: 'script', scriptId: 'a' }, 'a0'],
      [{ kind: 'noScript' }, 'unscripted'],
    ])('filters by %j', async (filter, expectedId) => {
      await createScoredTakes('a', [70]);
      await createScoredTakes('b', [70]);
      await repository.createTake(buildTake('unscripted'));

      expect(await listTakeIds(filter)).toEqual([expectedId]);
    });

    test('takes previousScore from the preceding scored take of the same script', async () => {
      await createScoredTakes('a', [70, null, 60, 90]);
      await createScoredTakes('b', [1, 2, 3, 4]);
      const takes = await listOldestFirst('a');
      expect(takes.map(({ previousScore }) => previousScore)).toEqual([null, 70, 70, 60]);
    });

    test('marks the earliest of the highest takes as the best', async () => {
      await createScoredTakes('a', [70, 90, 90]);
      expect((await listOldestFirst('a')).map(({ isBest }) => isBest)).toEqual([
        false,
        true,
        false,
      ]);
    });

    test('does not mark the only scored take as the best', async () => {
      await createScoredTakes('a', [90, null]);
      expect((await listOldestFirst('a')).map(({ isBest }) => isBest)).toEqual([false, false]);
    });

    test('does not compare takes that have no script', async () => {
      await createScoredTakes('a', [70, 90]);
      await repository.deleteScript('a');
      expect(await repository.getTake('a1')).toMatchObject({ previousScore: null, isBest: false });
    });

    test('sums sizes beyond 32 bits', async () => {
      await repository.createTake(buildTake('a', { sizeBytes: 4e9 }));
      await repository.createTake(buildTake('b', { sizeBytes: 3e9 + 1 }));
      expect(await repository.getStorageUsage()).toEqual({ takeCount: 2, sizeBytes: 7e9 + 1 });
    });

    test('updates only the fields that have a value', async () => {
      await repository.createTake(buildTake('t', { thumbPath: 't.jpg', durationMs: 5 }));
      await repository.updateTake('t', { savedToGallery: true, thumbPath: undefined });
      expect(await repository.getTake('t')).toMatchObject({
        savedToGallery: true,
        thumbPath: 't.jpg',
        durationMs: 5,
      });
    });

    test('ignores an update of an unknown take', async () => {
      await repository.updateTake('t', { state: 'ready' }, [buildHighlight(1)]);
      expect(await repository.getTake('t')).toBeNull();
      expect(await repository.listHighlights('t')).toEqual([]);
    });

    test.each([
      ['a duplicate id', buildTake('t', { filePath: 'takes/other.mp4' })],
      ['a duplicate filePath', buildTake('other', { filePath: 'takes/t.mp4' })],
      ['an unknown scriptId', buildTake('other', { scriptId: 'unknown' })],
    ])('rejects a take with %s', async (_description, take) => {
      await repository.createTake(buildTake('t'));
      await expect(repository.createTake(take)).rejects.toThrow();
      expect(await repository.listTakes(ALL, 10)).toMatchObject([buildTake('t')]);
    });
  });

  describe('analysis', () => {
    beforeEach(() => repository.createTake(buildTake('t')));

    test('returns samples in time order, with their nulls, fractions and booleans', async () => {
      const silent = buildSample(0, { audio: null, dbfs: null, voiced: false, lineIndex: null });
      const noisy = buildSample(500, { faceX: 1 / 3, noisy: true });
      await repository.appendAnalysis('t', [noisy], []);
      await repository.appendAnalysis('t', [silent], []);
      expect(await repository.listSamples('t')).toEqual([silent, noisy]);
    });

    test('returns events by time and then by role', async () => {
      const events = [buildEvent(500, 'sound'), buildEvent(900), buildEvent(900, 'sound')];
      await repository.appendAnalysis('t', [], [...events].reverse());
      expect(await repository.listCoachingEvents('t')).toEqual(events);
    });

    test('replaces highlights, and returns them by rank', async () => {
      await repository.updateTake('t', {}, [buildHighlight(3)]);
      await repository.updateTake('t', {}, [buildHighlight(2), buildHighlight(1)]);
      expect(await repository.listHighlights('t')).toEqual([buildHighlight(1), buildHighlight(2)]);
    });

    test('keeps highlights in an update that has none', async () => {
      await repository.updateTake('t', {}, [buildHighlight(1)]);
      await repository.updateTake('t', { savedToGallery: true });
      expect(await repository.listHighlights('t')).toEqual([buildHighlight(1)]);
    });

    test('rejects samples of an unknown take', async () => {
      await expect(repository.appendAnalysis('unknown', [buildSample(0)], [])).rejects.toThrow();
    });

    test('stores no part of a batch whose last row fails', async () => {
      const append = repository.appendAnalysis(
        't',
        [buildSample(0)],
        [buildEvent(0), buildEvent(0)],
      );
      await expect(append).rejects.toThrow();
      expect(await listAnalysisRows('t')).toEqual([]);
    });

    test('keeps the take and its highlights when an update fails', async () => {
      await repository.updateTake('t', {}, [buildHighlight(1)]);
      const update = repository.updateTake('t', { state: 'ready' }, [
        buildHighlight(2),
        buildHighlight(2),
      ]);
      await expect(update).rejects.toThrow();
      expect(await repository.getTake('t')).toMatchObject({ state: 'recording' });
      expect(await repository.listHighlights('t')).toEqual([buildHighlight(1)]);
    });
  });

  describe('deletion', () => {
    beforeEach(async () => {
      await createAnalyzedTake('a');
      await createAnalyzedTake('b');
    });

    test('deletes the samples, events and highlights of only the given takes', async () => {
      await repository.deleteTakes(['a']);
      expect(await listTakeIds()).toEqual(['b']);
      expect(await listAnalysisRows('a')).toEqual([]);
      expect(await listAnalysisRows('b')).toHaveLength(3);
    });

    test('leaves one tombstone for each take that existed', async () => {
      await repository.deleteTakes(['a', 'a', 'unknown']);
      await repository.deleteTakes(['a']);
      expect(await repository.listTombstones()).toEqual([{ id: 'a', filePath: 'takes/a.mp4' }]);
    });

    test('deletes only the given tombstone', async () => {
      await repository.deleteTakes(['a', 'b']);
      await repository.deleteTombstone('a');
      expect(await repository.listTombstones()).toMatchObject([{ id: 'b' }]);
    });

    test('accepts more ids than a statement can have parameters', async () => {
      const unknownIds = Array.from({ length: 40_000 }, (_, index) => `unknown-${index}`);
      await repository.deleteTakes([...unknownIds, 'a', 'b']);
      expect(await listTakeIds()).toEqual([]);
    });

    test('discards a take with its analysis and leaves no tombstone', async () => {
      await repository.discardTake('a');
      expect(await listTakeIds()).toEqual(['b']);
      expect(await listAnalysisRows('a')).toEqual([]);
      expect(await repository.listTombstones()).toEqual([]);
    });
  });

  test('returns the settings that were written last', async () => {
    const settings = {
      ...DEFAULT_SETTINGS,
      language: 'zh-Hant',
      showGrid: false,
      voicePacing: true,
    } as const;
    await repository.writeSettings(DEFAULT_SETTINGS);
    await repository.writeSettings(settings);
    expect(await repository.readSettings()).toEqual(settings);
  });

  describe('concurrent calls', () => {
    test('run in the order they were made', async () => {
      const results = await Promise.all([
        repository.upsertScript(buildScript('a')),
        repository.countScripts(),
        repository.deleteScript('a'),
        repository.countScripts(),
      ]);
      expect(results).toEqual([undefined, 1, undefined, 0]);
    });

    test('are not rolled back with a failing call', async () => {
      await repository.createTake(buildTake('t'));
      const results = await Promise.allSettled([
        repository.appendAnalysis('t', [buildSample(0), buildSample(500), buildSample(0)], []),
        repository.listSamples('t'),
        repository.upsertScript(buildScript('a')),
      ]);
      expect(results).toMatchObject([
        { status: 'rejected' },
        { value: [] },
        { status: 'fulfilled' },
      ]);
      expect(await repository.countScripts()).toBe(1);
    });
  });
});
