import type { CoachingEvent, Sample } from '../../src/analysis/types';
import type {
  Highlight,
  Script,
  Settings,
  Take,
  TakeFile,
  TakeSummary,
} from '../../src/storage/models';
import type { Repository } from '../../src/storage/repository';
import { pickColumns, SCRIPTS, TAKES } from '../../src/storage/sql-tables';

type TakeRecord = {
  take: Take;
  samples: Sample[];
  events: CoachingEvent[];
  highlights: Highlight[];
};

function cloneValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

function compareIds(a: { id: string }, b: { id: string }): number {
  return Number(a.id > b.id) - Number(a.id < b.id);
}

function assertUnique(keys: (string | number)[], description: string): void {
  if (new Set(keys).size < keys.length) throw new Error(`Duplicate ${description}.`);
}

/** An in-memory Repository. The contract tests hold it to the behavior of the SQLite one. */
export function createMemoryRepository(): Repository {
  const scripts = new Map<string, Script>();
  const records = new Map<string, TakeRecord>();
  const tombstones = new Map<string, TakeFile>();
  let settings: Settings | null = null;

  function listOldestFirst(): Take[] {
    const takes = [...records.values()].map(({ take }) => take);
    return takes.sort((a, b) => a.createdAt - b.createdAt || compareIds(a, b));
  }

  function listScoredTakes(scriptId: string | null): Take[] {
    if (scriptId === null) return [];
    return listOldestFirst().filter(
      (take) => take.scriptId === scriptId && take.totalScore !== null,
    );
  }

  function findBestTake(scriptId: string | null): Take | undefined {
    return listScoredTakes(scriptId).sort((a, b) => (b.totalScore ?? 0) - (a.totalScore ?? 0))[0];
  }

  function summarizeTake(take: Take): TakeSummary {
    const siblings = listScoredTakes(take.scriptId);
    const previous = siblings.findLast(({ createdAt }) => createdAt < take.createdAt);
    return {
      ...take,
      scriptTitle: scripts.get(take.scriptId ?? '')?.title ?? null,
      previousScore: previous?.totalScore ?? null,
      isBest: siblings.length > 1 && findBestTake(take.scriptId) === take,
    };
  }

  return {
    listScripts: async (limit) =>
      [...scripts.values()]
        .sort((a, b) => b.updatedAt - a.updatedAt || compareIds(b, a))
        .slice(0, limit)
        .map((script) => ({ ...script, bestScore: findBestTake(script.id)?.totalScore ?? null })),
    countScripts: async () => scripts.size,
    getScript: async (id) => cloneValue(scripts.get(id) ?? null),
    upsertScript: async (script) => void scripts.set(script.id, pickColumns(SCRIPTS, script)),
    async deleteScript(id) {
      scripts.delete(id);
      for (const { take } of records.values()) if (take.scriptId === id) take.scriptId = null;
    },

    async listTakes(filter, limit) {
      const scriptId = filter.kind === 'script' ? filter.scriptId : null;
      return listOldestFirst()
        .filter((take) => filter.kind === 'all' || take.scriptId === scriptId)
        .reverse()
        .slice(0, limit)
        .map(summarizeTake);
    },
    listTakeFiles: async () =>
      listOldestFirst().map(({ id, filePath, state, thumbPath }) => ({
        id,
        filePath,
        state,
        thumbPath,
      })),
    async getTake(id) {
      const record = records.get(id);
      return record ? summarizeTake(record.take) : null;
    },
    getStorageUsage: async () => ({
      takeCount: records.size,
      sizeBytes: listOldestFirst().reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    }),
    async createTake(take) {
      if (
        listOldestFirst().some(({ id, filePath }) => id === take.id || filePath === take.filePath)
      ) {
        throw new Error(`A take with id ${take.id} or filePath ${take.filePath} exists.`);
      }
      if (take.scriptId !== null && !scripts.has(take.scriptId)) {
        throw new Error(`No script has id ${take.scriptId}.`);
      }
      records.set(take.id, {
        take: pickColumns(TAKES, take),
        samples: [],
        events: [],
        highlights: [],
      });
    },
    async updateTake(id, changes, highlights) {
      const record = records.get(id);
      if (record === undefined) return;
      assertUnique(highlights?.map(({ rank }) => rank) ?? [], 'highlight rank');
      Object.assign(record.take, pickColumns(TAKES, changes));
      if (highlights) record.highlights = cloneValue(highlights).sort((a, b) => a.rank - b.rank);
    },
    async appendAnalysis(takeId, samples, events) {
      if (samples.length + events.length === 0) return;
      const record = records.get(takeId);
      if (record === undefined) throw new Error(`No take has id ${takeId}.`);
      const allSamples = [...record.samples, ...cloneValue(samples)];
      const allEvents = [...record.events, ...cloneValue(events)];
      assertUnique(
        allSamples.map(({ tMs }) => tMs),
        'sample tMs',
      );
      assertUnique(
        allEvents.map(({ tMs, role }) => `${tMs} ${role}`),
        'event tMs and role',
      );
      record.samples = allSamples.sort((a, b) => a.tMs - b.tMs);
      record.events = allEvents.sort((a, b) => a.tMs - b.tMs || a.role.localeCompare(b.role));
    },
    listSamples: async (takeId) => cloneValue(records.get(takeId)?.samples ?? []),
    listCoachingEvents: async (takeId) => cloneValue(records.get(takeId)?.events ?? []),
    listHighlights: async (takeId) => cloneValue(records.get(takeId)?.highlights ?? []),

    discardTake: async (id) => void records.delete(id),
    async deleteTakes(ids) {
      for (const id of ids) {
        const record = records.get(id);
        if (record) tombstones.set(id, { id, filePath: record.take.filePath });
        records.delete(id);
      }
    },
    listTombstones: async () => cloneValue([...tombstones.values()]).sort(compareIds),
    deleteTombstone: async (id) => void tombstones.delete(id),

    readSettings: async () => cloneValue(settings),
    async writeSettings(nextSettings) {
      settings = cloneValue(nextSettings);
    },
  };
}
