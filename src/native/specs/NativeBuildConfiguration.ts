import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns `API_BASE_URL` as it was at build time. It may be empty in a debug build. */
  getApiBaseUrl(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BuildConfiguration');
