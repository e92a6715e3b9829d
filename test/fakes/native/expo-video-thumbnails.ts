import type * as Library from 'expo-video-thumbnails';

import { CACHE_PATH, convertPathToUri, File } from './expo-file-system';
import { native } from './state';

export const THUMBNAIL_BYTES = 90_000;

export const getThumbnailAsync: typeof Library.getThumbnailAsync = async (videoUri, options) => {
  if (new File(videoUri).size === 0) throw new Error('Could not generate thumbnail.');
  native.thumbnailTimesMs.push(options?.time);
  const path = `${CACHE_PATH}/VideoThumbnails/${native.thumbnailTimesMs.length}.jpg`;
  native.files.set(path, { size: THUMBNAIL_BYTES, lastModified: Date.now() });
  return { uri: convertPathToUri(path), width: 1080, height: 1920 };
};
