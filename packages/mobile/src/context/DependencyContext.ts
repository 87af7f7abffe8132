import { createContext, use } from 'react';
import type { Adapters } from '../adapters/Adapters';
import type { Services } from '../services/createServices';

export interface Dependencies {
  adapters: Adapters;
  services: Services;
}

export const DependencyContext = createContext<Dependencies | null>(null);

export function useAdapters(): Adapters {
  return useDependencies().adapters;
}

export function useServices(): Services {
  return useDependencies().services;
}

function useDependencies(): Dependencies {
  const dependencies = use(DependencyContext);
  if (!dependencies) {
    throw new Error('DependencyContext has no provider; render inside <App>');
  }
  return dependencies;
}
