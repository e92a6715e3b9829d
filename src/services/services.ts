import { createContext, useContext } from 'react';
import type { AppStateStatus } from 'react-native';

import type { DeviceLocale } from '../i18n/languages';
import type { Repository } from '../storage/repository';
import type { Capture } from './capture';
import type { Files } from './files';
import type { Media } from './media';
import type { Permissions } from './permissions';

/** Everything that the app needs from its platform. Each entry point supplies one. */
export type Services = {
  /** Rejects with NewerDatabaseError when a later release wrote the database. */
  openRepository: () => Promise<Repository>;
  /** Holds only the first-run flag and the last filter of the Takes list. */
  keyValueStore: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
  };
  capture: Capture;
  permissions: Permissions;
  files: Files;
  media: Media;
  createId: () => string;
  /** Milliseconds from an arbitrary origin, unaffected by changes to the wall clock. */
  getMonotonicMs: () => number;
  /** The user's preferred locales, most preferred first. */
  getLocales: () => readonly DeviceLocale[];
  /** Returns a function that removes the listener. */
  addAppStateListener: (listener: (status: AppStateStatus) => void) => () => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  playHaptic: (event: 'recordingStarted' | 'recordingStopped') => void;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
