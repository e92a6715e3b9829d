import { createCanvasContext } from '../canvas';

const THUMBNAIL_WIDTH = 270;
const JPEG_QUALITY = 0.85;

/** Returns the frame at `timeMs` as a JPEG. Rejects when the video cannot be decoded. */
export async function extractThumbnail(videoUri: string, timeMs: number): Promise<Blob> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onerror = () => reject(new Error(`Failed to decode ${videoUri} at ${timeMs} ms.`));
    video.onloadeddata = () => (video.currentTime = timeMs / 1000);
    video.onseeked = resolve;
    video.src = videoUri;
  });

  const height = Math.round((THUMBNAIL_WIDTH * video.videoHeight) / video.videoWidth);
  const context = createCanvasContext({ width: THUMBNAIL_WIDTH, height });
  context.drawImage(video, 0, 0, THUMBNAIL_WIDTH, height);

  // Releases the decoder now rather than at garbage collection.
  video.removeAttribute('src');
  video.load();

  // toBlob waits for an idle period, which a busy page can postpone by a second.
  const response = await fetch(context.canvas.toDataURL('image/jpeg', JPEG_QUALITY));
  return response.blob();
}
