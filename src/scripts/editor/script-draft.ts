import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Script } from '../../storage/models';
import type { Repository } from '../../storage/repository';
import { resolveTitle } from '../text-limits';

const AUTOSAVE_DELAY_MS = 1000;

type DraftFields = Pick<Script, 'title' | 'body' | 'wpm'>;

/** `unstored` is a script that has no row, because nothing was written or it was deleted. */
type DraftStatus = 'unstored' | 'pending' | 'saved' | 'failed';

export type ScriptDraft = {
  id: string;
  store: StoreApi<DraftFields & { status: DraftStatus }>;
  /** Applies `changes` and restarts the autosave delay. */
  edit: (changes: Partial<DraftFields>) => void;
  /** Stores any unsaved edit now. Resolves to false when the write fails. */
  flush: () => Promise<boolean>;
  /** Loads a pace that the Camera screen has stored. */
  reloadPace: () => Promise<void>;
  /** The title as it is stored: never empty. */
  getTitle: () => string;
  discardEdits: () => void;
  deleteScript: () => Promise<void>;
};

type DraftOptions = {
  repository: Repository;
  script: Script;
  isStored: boolean;
  /** The title of a stored script whose title and body are both empty. */
  fallbackTitle: string;
};

export function createScriptDraft(options: DraftOptions): ScriptDraft {
  const { repository, script } = options;
  const mutex = new Mutex();
  let hasRow = options.isStored;
  let editCount = 0;
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  const store: ScriptDraft['store'] = createStore(() => ({
    title: script.title,
    body: script.body,
    wpm: script.wpm,
    status: getCleanStatus(),
  }));

  function getCleanStatus(): DraftStatus {
    return hasRow ? 'saved' : 'unstored';
  }

  function getTitle(): string {
    const { title, body } = store.getState();
    return resolveTitle(title, body) ?? options.fallbackTitle;
  }

  function discardEdits(): void {
    clearTimeout(autosaveTimer);
    store.setState({ status: getCleanStatus() });
  }

  async function writeDraft(): Promise<boolean> {
    clearTimeout(autosaveTimer);
    const { title, body, wpm, status } = store.getState();
    if (status === 'saved' || status === 'unstored') return true;

    const writtenEditCount = editCount;
    try {
      if (hasRow || resolveTitle(title, body) !== undefined) {
        await repository.upsertScript({
          ...script,
          title: getTitle(),
          body,
          wpm,
          updatedAt: Date.now(),
        });
        hasRow = true;
      }
    } catch {
      store.setState({ status: 'failed' });
      return false;
    }
    if (editCount === writtenEditCount) store.setState({ status: getCleanStatus() });
    return true;
  }

  function flush(): Promise<boolean> {
    return mutex.runExclusive(writeDraft);
  }

  return {
    id: script.id,
    store,
    flush,
    getTitle,
    discardEdits,

    edit(changes) {
      editCount++;
      // A failure stays on screen until a write succeeds.
      const status = store.getState().status === 'failed' ? 'failed' : 'pending';
      store.setState({ ...changes, status });
      clearTimeout(autosaveTimer);
      autosaveTimer = setTimeout(flush, AUTOSAVE_DELAY_MS);
    },

    async reloadPace() {
      const stored = await repository.getScript(script.id);
      if (stored !== null && store.getState().status === 'saved')
        store.setState({ wpm: stored.wpm });
    },

    deleteScript: () =>
      mutex.runExclusive(async () => {
        await repository.deleteScript(script.id);
        hasRow = false;
        discardEdits();
      }),
  };
}
