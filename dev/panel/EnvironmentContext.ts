import { createContext, useContext } from 'react';
import type { Services } from '../../src/services/Services';
import type { DevelopmentApi } from '../developmentApi';
import type { Fakes } from '../fakes/createFakes';

export type Environment = {
  services: Services;
  /** The fakes that this entry point hands in. A phone has only billing and push. */
  fakes: Partial<Fakes>;
  developmentApi: DevelopmentApi;
};

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = useContext(EnvironmentContext);
  if (!environment) {
    throw new Error('useEnvironment was called outside EnvironmentContext');
  }
  return environment;
}
