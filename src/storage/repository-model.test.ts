import * as fc from 'fast-check';

import {
  buildEvent,
  buildHighlight,
  buildSample,
  buildScript,
  buildTake,
} from '../../test/builders/models';
import { createMemoryRepository } from '../../test/fakes/memory-repository';
import { openMemoryDatabase } from '../../test/open-memory-database';
import { COACH_ROLES } from '../analysis/types';
import { DEFAULT_SETTINGS } from '../settings/settings-store';
import type { Repository } from './repository';
import { openSqliteRepository } from './sqlite-repository';

type Call = [method: keyof Repository, ...parameters: unknown[]];

// Small domains make ties, duplicates and dangling references frequent.
const SCRIPT_IDS = ['s1', 's2'];
const TAKE_IDS = ['t1', 't2', 't3', 't4'];
const scriptId = fc.constantFrom(...SCRIPT_IDS);
const takeId = fc.constantFrom(...TAKE_IDS);
const time = fc.nat(3);
const totalScore = fc.constantFrom(null, 0, 70, 90);
const text = fc.string({ unit: 'grapheme', maxLength: 8 });

const script = fc
  .tuple(scriptId, fc.record({ title: text, body: text, updatedAt: time, isSample: fc.boolean() }))
  .map(([id, fields]) => buildScript(id, fields));
const take = fc
  .tuple(
    takeId,
    fc.record({ scriptId: fc.option(scriptId), createdAt: time, totalScore, sizeBytes: fc.nat() }),
  )
  .map(([id, fields]) => buildTake(id, fields));
const changes = fc.record(
  { totalScore, savedToGallery: fc.boolean(), state: fc.constantFrom('ready', 'failed') },
  { requiredKeys: [] },
);
const highlights = fc.array(
  fc.integer({ min: 1, max: 3 }).map((rank) => buildHighlight(rank)),
  { maxLength: 3 },
);
const samples = fc.array(
  fc.nat(9).map((tMs) => buildSample(tMs)),
  { maxLength: 3 },
);
const events = fc.array(
  fc.tuple(time, fc.constantFrom(...COACH_ROLES)).map(([tMs, role]) => buildEvent(tMs, role)),
  { maxLength: 2 },
);
const settings = fc
  .record({ soundOn: fc.boolean(), defaultWpm: fc.integer({ min: 80, max: 220 }) })
  .map((fields) => ({ ...DEFAULT_SETTINGS, ...fields }));

function generateCall(
  weight: number,
  method: keyof Repository,
  ...parameters: fc.Arbitrary<unknown>[]
) {
  return { weight, arbitrary: fc.tuple(fc.constant(method), ...parameters) };
}

const call = fc.oneof(
  generateCall(4, 'upsertScript', script),
  generateCall(1, 'deleteScript', scriptId),
  generateCall(6, 'createTake', take),
  generateCall(3, 'updateTake', takeId, changes, fc.option(highlights, { nil: undefined })),
  generateCall(3, 'appendAnalysis', takeId, samples, events),
  generateCall(1, 'discardTake', takeId),
  generateCall(1, 'deleteTakes', fc.array(takeId, { maxLength: 2 })),
  generateCall(1, 'deleteTombstone', takeId),
  generateCall(1, 'writeSettings', settings),
  generateCall(1, 'listScripts', fc.nat(2)),
  generateCall(2, 'listTakes', fc.constant({ kind: 'all' }), fc.nat(4)),
);

const READ_CALLS: Call[] = [
  ['listScripts', 10],
  ['countScripts'],
  ['listTakes', { kind: 'noScript' }, 10],
  ['listTakeFiles'],
  ['getStorageUsage'],
  ['listTombstones'],
  ['readSettings'],
  ...SCRIPT_IDS.flatMap((id): Call[] => [
    ['getScript', id],
    ['listTakes', { kind: 'script', scriptId: id }, 10],
  ]),
  ...TAKE_IDS.flatMap((id): Call[] => [
    ['getTake', id],
    ['listSamples', id],
    ['listCoachingEvents', id],
    ['listHighlights', id],
  ]),
];

/** Makes every call without waiting for the one before. */
function runCalls(repository: Repository, calls: Call[]) {
  return Promise.all(
    calls.map(([method, ...parameters]) =>
      Reflect.apply(repository[method], repository, parameters).then(
        (value: unknown) => ({ method, value }),
        () => ({ method, isRejected: true }),
      ),
    ),
  );
}

test('gives the same results in SQLite and in memory for any sequence of calls', async () => {
  const property = fc.asyncProperty(
    fc.array(call, { maxLength: 40, size: 'max' }),
    async (randomCalls) => {
      const calls = [...randomCalls, ...READ_CALLS] as Call[];
      const database = await openMemoryDatabase();
      const results = await runCalls(await openSqliteRepository(database), calls);
      database.close();
      expect(results).toEqual(await runCalls(createMemoryRepository(), calls));
    },
  );
  await fc.assert(property, { numRuns: 300 });
});
