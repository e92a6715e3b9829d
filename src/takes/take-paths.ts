export const VIDEO_DIRECTORY = 'takes';

export function getVideoPath(takeId: string, extension: string): string {
  return `${VIDEO_DIRECTORY}/${takeId}.${extension}`;
}

export function isVideoPath(path: string): boolean {
  return /\.(mov|mp4)$/.test(path);
}

/** Without `rank`, the take's own thumbnail; with it, that of a highlight. */
export function getThumbnailPath(takeId: string, rank?: number): string {
  return `thumbnails/${takeId}${rank === undefined ? '' : `-${rank}`}.jpg`;
}
