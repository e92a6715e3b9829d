import { posix } from 'node:path';
import type * as Library from 'expo-file-system';

import { native } from './state';

/** The space makes a path differ from its URI. */
export const DOCUMENT_PATH = '/app data/documents';
export const CACHE_PATH = '/app data/cache';

export function convertPathToUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

class Entry {
  readonly path: string;

  constructor(parent: Entry | string, relativePath = '') {
    const uri = typeof parent === 'string' ? parent : parent.uri;
    if (!uri.startsWith('file://')) throw new Error(`URI is not absolute: ${uri}`);
    this.path = posix.join(decodeURI(uri.slice('file://'.length)), relativePath);
  }

  get uri(): string {
    return convertPathToUri(this.path);
  }

  get name(): string {
    return posix.basename(this.path);
  }

  get parentDirectory(): Directory {
    return new Directory(convertPathToUri(posix.dirname(this.path)));
  }
}

type EntryMembers = 'uri' | 'name' | 'exists' | 'delete';
type FileMembers = EntryMembers | 'size' | 'lastModified';

export class File extends Entry implements Pick<Library.File, FileMembers> {
  get exists(): boolean {
    return native.files.has(this.path);
  }

  get size(): number {
    return native.files.get(this.path)?.size ?? 0;
  }

  get lastModified(): number | null {
    return native.files.get(this.path)?.lastModified ?? null;
  }

  delete(): void {
    if (!native.files.delete(this.path)) throw new Error(`${this.path} does not exist.`);
  }

  async move(destination: File, options?: Library.RelocationOptions): Promise<void> {
    const attributes = native.files.get(this.path);
    if (!attributes) throw new Error(`${this.path} does not exist.`);
    if (!destination.parentDirectory.exists) throw new Error(`${destination.path} has no parent.`);
    if (destination.exists && !options?.overwrite) throw new Error(`${destination.path} exists.`);
    native.files.delete(this.path);
    native.files.set(destination.path, attributes);
  }
}

export class Directory extends Entry implements Pick<Library.Directory, EntryMembers | 'create'> {
  get exists(): boolean {
    return native.directories.has(this.path) || this.listDescendantPaths().length > 0;
  }

  create(options?: Library.DirectoryCreateOptions): void {
    if (this.exists && !options?.idempotent) throw new Error(`${this.path} exists.`);
    native.directories.add(this.path);
  }

  list(): (File | Directory)[] {
    if (!this.exists) throw new Error(`${this.path} does not exist.`);
    const names = this.listDescendantPaths().map((path) => posix.relative(this.path, path));
    return names.map((name) =>
      name.includes('/') ? new Directory(this, posix.dirname(name)) : new File(this, name),
    );
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.path} does not exist.`);
    for (const path of this.listDescendantPaths()) native.files.delete(path);
    native.directories.delete(this.path);
  }

  private listDescendantPaths(): string[] {
    return [...native.files.keys()].filter((path) => path.startsWith(`${this.path}/`));
  }
}

export const Paths = {
  document: new Directory(convertPathToUri(DOCUMENT_PATH)),
  cache: new Directory(convertPathToUri(CACHE_PATH)),
  get availableDiskSpace(): number | null {
    return native.freeBytes;
  },
} satisfies Partial<Record<keyof typeof Library.Paths, unknown>>;
