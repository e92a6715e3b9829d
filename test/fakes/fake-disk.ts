import type { FileInfo, Files } from '../../src/services/files';
import type { Media } from '../../src/services/media';

/** The document directory, the gallery and the share sheet. Tests read and set the fields. */
export class FakeDisk {
  readonly entries = new Map<string, FileInfo>();
  readonly galleryPaths: string[] = [];
  readonly sharedPaths: string[] = [];
  freeBytes: number | null = 32e9;
  hasScratchFiles = false;
  isGalleryAllowed = true;

  writeFile(path: string, sizeBytes: number): void {
    this.entries.set(path, { sizeBytes, modifiedAt: Date.now() });
  }

  readonly files: Files = {
    getUri: (path) => `file:///documents/${path}`,
    getInfo: (path) => this.entries.get(path) ?? null,
    listFiles: (directory) =>
      [...this.entries.keys()].filter((path) => path.startsWith(`${directory}/`)),
    deleteFile: async (path) => void this.entries.delete(path),
    getFreeBytes: () => this.freeBytes,
    clearScratchFiles: async () => {
      this.hasScratchFiles = false;
    },
  };

  readonly media: Media = {
    createThumbnail: async (videoPath, _timeMs, outputPath) => {
      if (!this.entries.has(videoPath)) throw new Error(`No video exists at ${videoPath}.`);
      this.writeFile(outputPath, 40_000);
    },
    saveToGallery: async (videoPath) => {
      if (!this.isGalleryAllowed) return 'denied';
      this.galleryPaths.push(videoPath);
      return 'saved';
    },
    shareVideo: async (videoPath) => void this.sharedPaths.push(videoPath),
  };
}
