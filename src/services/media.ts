/** Every path is relative to the document directory. */
export type Media = {
  /** Writes the frame at the integer `timeMs` to `outputPath` as a JPEG, replacing any file. */
  createThumbnail: (videoPath: string, timeMs: number, outputPath: string) => Promise<void>;
  /** Asks for add-only access when needed. Rejects when the copy fails. */
  saveToGallery: (videoPath: string) => Promise<'saved' | 'denied'>;
  /** Resolves when the share sheet closes, also on cancel. */
  shareVideo: (videoPath: string) => Promise<void>;
};
