import {createContext, useContext} from 'react';
import type {AppStore} from '../features/store';
import type {Services} from '../services/openServices';

export type AppServices = Services & AppStore;

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
