export type FileInfo = { sizeBytes: number; modifiedAt: number };

/** Every path is relative to the document directory, whose location can change between launches. */
export type Files = {
  /** Returns a URI that expo-video and expo-image can load. */
  getUri: (path: string) => string;
  /** Returns null when the file does not exist. `modifiedAt` is in epoch milliseconds. */
  getInfo: (path: string) => FileInfo | null;
  /** Returns the paths of the files in `directory`, or none when it does not exist. */
  listFiles: (directory: string) => string[];
  /** Does nothing when the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  /** Returns null when the system does not report free space. */
  getFreeBytes: () => number | null;
  /** Deletes the temporary files of the meter and the thumbnail generator. */
  clearScratchFiles: () => Promise<void>;
};
