import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Asks APNs for the device token, without a prompt. `onToken` emits it, changed or not. */
  requestToken(): void;
  readonly onToken: CodegenTypes.EventEmitter<string>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('Apns');
