import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';

/** Registers `Root` under the name that both native projects start. */
export function registerApp(Root: ComponentType): void {
  AppRegistry.registerComponent(appName, () => Root);
}
