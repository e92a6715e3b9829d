import { createContext, useContext } from 'react';

import type { Repository } from '../storage/repository';
import type { Services } from './services';

/** The platform's services together with the opened repository. */
export type AppServices = Services & { repository: Repository };

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (services === null) throw new Error('useAppServices requires an AppServicesContext provider.');
  return services;
}
