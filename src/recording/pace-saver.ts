import { runWithErrorToast } from '../components/ui/toast-store';
import type { Script } from '../storage/models';
import type { Repository } from '../storage/repository';
import type { RecordingStore } from './recording-store';

/** Returns a function that writes a changed pace to `script`. Its next call retries a failure. */
export function createPaceSaver(
  repository: Repository,
  script: Script | null,
  store: RecordingStore,
): () => void {
  let savedWpm = script?.wpm ?? null;

  async function savePace(): Promise<void> {
    const { wpm } = store.getState().controls;
    if (script === null || wpm === savedWpm) return;
    savedWpm = wpm;
    const isSaved = await runWithErrorToast(() => repository.upsertScript({ ...script, wpm }));
    if (!isSaved) savedWpm = null;
  }

  return () => void savePace();
}
