import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../services/files';

/** In the cache directory: expo-audio's on iOS and on Android, and expo-video-thumbnails'. */
const SCRATCH_DIRECTORIES = ['ExpoAudio', 'Audio', 'VideoThumbnails'];

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  getUri: (path) => getDocumentFile(path).uri,

  getInfo(path) {
    const file = getDocumentFile(path);
    if (!file.exists) return null;
    return { sizeBytes: file.size, modifiedAt: file.lastModified ?? Date.now() };
  },

  listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${directoryPath}/${file.name}`);
  },

  deleteFile: async (path) => deleteIfPresent(getDocumentFile(path)),

  // Typed as a number, but iOS returns nil when it cannot read the volume's attributes.
  getFreeBytes: () => Paths.availableDiskSpace ?? null,

  async clearScratchFiles() {
    for (const name of SCRATCH_DIRECTORIES) deleteIfPresent(new Directory(Paths.cache, name));
  },
};
