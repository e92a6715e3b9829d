import { shareAsync } from 'expo-sharing';

import { native } from '../../test/fakes/native';
import { DOCUMENT_PATH } from '../../test/fakes/native/expo-file-system';
import { THUMBNAIL_BYTES } from '../../test/fakes/native/expo-video-thumbnails';
import { files } from './files';
import { media } from './media';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const VIDEO_PATH = 'takes/a.mp4';
const THUMBNAIL_PATH = 'thumbnails/a-1.jpg';

beforeEach(() => {
  native.files.set(`${DOCUMENT_PATH}/${VIDEO_PATH}`, { size: 1e6, lastModified: 0 });
});

describe('createThumbnail', () => {
  test('moves the image from the cache to a new directory', async () => {
    await media.createThumbnail(VIDEO_PATH, 1500, THUMBNAIL_PATH);
    const expectedPaths = [VIDEO_PATH, THUMBNAIL_PATH].map((path) => `${DOCUMENT_PATH}/${path}`);
    expect([...native.files.keys()]).toEqual(expectedPaths);
  });

  test('requests the frame in milliseconds', async () => {
    await media.createThumbnail(VIDEO_PATH, 1500, THUMBNAIL_PATH);
    expect(native.thumbnailTimesMs).toEqual([1500]);
  });

  test('replaces an existing file', async () => {
    native.files.set(`${DOCUMENT_PATH}/${THUMBNAIL_PATH}`, { size: 1, lastModified: 0 });
    await media.createThumbnail(VIDEO_PATH, 0, THUMBNAIL_PATH);
    expect(files.getInfo(THUMBNAIL_PATH)!.sizeBytes).toBe(THUMBNAIL_BYTES);
  });

  test('rejects for a missing video', async () => {
    await expect(media.createThumbnail('takes/b.mp4', 0, THUMBNAIL_PATH)).rejects.toThrow();
  });
});

describe('saveToGallery', () => {
  test('copies the video to the gallery', async () => {
    expect(await media.saveToGallery(VIDEO_PATH)).toBe('saved');
    expect(native.galleryUris).toEqual([files.getUri(VIDEO_PATH)]);
  });

  test('asks for add-only access', async () => {
    await media.saveToGallery(VIDEO_PATH);
    expect(native.galleryAccess).toBe('addOnly');
  });

  test('reports a refusal', async () => {
    native.grantsPrompts = false;
    expect(await media.saveToGallery(VIDEO_PATH)).toBe('denied');
  });

  test('rejects when the copy fails', async () => {
    await expect(media.saveToGallery('takes/b.mp4')).rejects.toThrow();
  });
});

test('shares a video by its file URI', async () => {
  await media.shareVideo(VIDEO_PATH);
  expect(shareAsync).toHaveBeenCalledWith(files.getUri(VIDEO_PATH), { mimeType: 'video/mp4' });
});
