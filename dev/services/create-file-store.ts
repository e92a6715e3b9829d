import type { Files } from '../../src/services/files';
import type { PreviewParameters } from '../parameters';

const FREE_BYTES = { normal: 32_000_000_000, low: 320_000_000 };

export type FileStore = Files & {
  /** Reads the stored files' metadata, so that the synchronous members can answer. */
  loadFiles: () => Promise<void>;
  /** Replaces any file at `path`. */
  writeFile: (path: string, contents: Blob) => Promise<void>;
};

async function openDocumentDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('documents', { create: true });
}

/** Keeps files in one directory of the origin private file system, named by their encoded path. */
export function createFileStore({ storage }: PreviewParameters): FileStore {
  const entries = new Map<string, { file: File; uri: string }>();

  function removeEntry(path: string): void {
    const entry = entries.get(path);
    if (entry) URL.revokeObjectURL(entry.uri);
    entries.delete(path);
  }

  async function loadEntry(handle: FileSystemFileHandle): Promise<void> {
    const path = decodeURIComponent(handle.name);
    const file = await handle.getFile();
    removeEntry(path);
    entries.set(path, { file, uri: URL.createObjectURL(file) });
  }

  return {
    async loadFiles() {
      for await (const handle of (await openDocumentDirectory()).values()) {
        if (handle.kind === 'file') await loadEntry(handle);
      }
    },

    async writeFile(path, contents) {
      const directory = await openDocumentDirectory();
      const handle = await directory.getFileHandle(encodeURIComponent(path), { create: true });
      await contents.stream().pipeTo(await handle.createWritable());
      await loadEntry(handle);
    },

    // As on a phone, a missing file has a URI that fails to load.
    getUri: (path) => entries.get(path)?.uri ?? 'data:,',

    getInfo(path) {
      const file = entries.get(path)?.file;
      return file ? { sizeBytes: file.size, modifiedAt: file.lastModified } : null;
    },

    listFiles: (directory) =>
      [...entries.keys()].filter((path) => path.startsWith(`${directory}/`)),

    async deleteFile(path) {
      if (!entries.has(path)) return;
      removeEntry(path);
      await (await openDocumentDirectory()).removeEntry(encodeURIComponent(path));
    },

    getFreeBytes: () => FREE_BYTES[storage],

    // The browser stand-ins write no temporary files.
    clearScratchFiles: async () => {},
  };
}
