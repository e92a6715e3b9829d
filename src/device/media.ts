import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { Media } from '../services/media';
import { getDocumentFile } from './files';

const THUMBNAIL_QUALITY = 0.6;

export const media: Media = {
  async createThumbnail(videoPath, timeMs, outputPath) {
    const thumbnail = await getThumbnailAsync(getDocumentFile(videoPath).uri, {
      time: timeMs,
      quality: THUMBNAIL_QUALITY,
    });
    const outputFile = getDocumentFile(outputPath);
    outputFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(thumbnail.uri).move(outputFile, { overwrite: true });
  },

  async saveToGallery(videoPath) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (!granted) return 'denied';
    await Asset.create(getDocumentFile(videoPath).uri);
    return 'saved';
  },

  // Only Android reads `mimeType`, and it records MP4.
  shareVideo: (videoPath) => shareAsync(getDocumentFile(videoPath).uri, { mimeType: 'video/mp4' }),
};
