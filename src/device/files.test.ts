import { native } from '../../test/fakes/native';
import { CACHE_PATH, DOCUMENT_PATH } from '../../test/fakes/native/expo-file-system';
import { files } from './files';

function addFile(absolutePath: string, size = 5) {
  native.files.set(absolutePath, { size, lastModified: 1_700_000_000_000 });
}

test('resolves a path against the document directory', () => {
  expect(files.getUri('takes/a.mov')).toBe('file:///app%20data/documents/takes/a.mov');
});

test.each([0, 5])('returns the size and modification time of a %i byte file', (sizeBytes) => {
  addFile(`${DOCUMENT_PATH}/takes/a.mov`, sizeBytes);
  expect(files.getInfo('takes/a.mov')).toEqual({ sizeBytes, modifiedAt: 1_700_000_000_000 });
});

test('returns no info for a missing file', () => {
  expect(files.getInfo('takes/a.mov')).toBeNull();
});

test("lists a directory's files by relative path, without its subdirectories", () => {
  addFile(`${DOCUMENT_PATH}/takes/a.mov`);
  addFile(`${DOCUMENT_PATH}/takes/nested/b.mov`);
  expect(files.listFiles('takes')).toEqual(['takes/a.mov']);
});

test('lists no files for a missing directory', () => {
  expect(files.listFiles('takes')).toEqual([]);
});

test('deletes a file', async () => {
  addFile(`${DOCUMENT_PATH}/takes/a.mov`);
  await files.deleteFile('takes/a.mov');
  expect(native.files.size).toBe(0);
});

test('ignores the deletion of a missing file', async () => {
  await expect(files.deleteFile('takes/a.mov')).resolves.toBeUndefined();
});

test.each([520e6, 0, null])('reports free space of %s bytes unchanged', (freeBytes) => {
  native.freeBytes = freeBytes;
  expect(files.getFreeBytes()).toBe(freeBytes);
});

test('clears scratch files and no others', async () => {
  const keptPaths = [`${DOCUMENT_PATH}/takes/a.mov`, `${CACHE_PATH}/images/a.jpg`];
  const scratchPaths = ['ExpoAudio/a.m4a', 'Audio/a.m4a', 'VideoThumbnails/a.jpg'];
  for (const path of keptPaths) addFile(path);
  for (const path of scratchPaths) addFile(`${CACHE_PATH}/${path}`);
  await files.clearScratchFiles();
  expect([...native.files.keys()]).toEqual(keptPaths);
});

test('clears scratch files on a fresh install', async () => {
  await expect(files.clearScratchFiles()).resolves.toBeUndefined();
});
