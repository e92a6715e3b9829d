import type * as Library from 'expo-media-library';

import { File } from './expo-file-system';
import { native } from './state';

export async function requestPermissionsAsync(
  ...[writeOnly]: Parameters<typeof Library.requestPermissionsAsync>
): Promise<Pick<Library.PermissionResponse, 'granted'>> {
  if (native.grantsPrompts) native.galleryAccess = writeOnly ? 'addOnly' : 'full';
  return { granted: native.grantsPrompts };
}

export const Asset = {
  async create(...[uri, album]: Parameters<typeof Library.Asset.create>): Promise<void> {
    if (native.galleryAccess === 'none') throw new Error('Missing write permission.');
    if (album && native.galleryAccess !== 'full') throw new Error('An album needs read access.');
    if (!new File(uri).exists) throw new Error(`${uri} does not exist.`);
    native.galleryUris.push(uri);
  },
};
