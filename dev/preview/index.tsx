// The entry point of the browser preview: fakes for everything that only a phone has.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry, BackHandler, Linking, TextInput } from 'react-native';
import { createTransport } from '../../src/services/Transport';
import { DevelopmentApp } from '../DevelopmentApp';
import { createDevelopmentApi, fetchApiBaseUrl } from '../developmentApi';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { createFakeSecureStorage } from '../fakes/createFakeSecureStorage';
import { createFakes } from '../fakes/createFakes';
import { persistFakes } from '../persistFakes';

declare const document: { URL: string; getElementById(id: string): unknown };

// @gorhom/bottom-sheet calls this name, which react-native-web knows only by its older one.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove() {} });

async function startPreview(): Promise<void> {
  const fakes = createFakes();
  await persistFakes(fakes, createAsyncStorage('firmday-fakes'));
  const services = {
    ...fakes,
    apiBaseUrl: await fetchApiBaseUrl(document.URL),
    DateTimePicker: FakeDateTimePicker,
    device: { ...fakes.device, openUrl: (url: string) => Linking.openURL(url) },
    keyValueStorage: createAsyncStorage('firmday'),
    secureStorage: createFakeSecureStorage(
      createAsyncStorage('firmday-credentials'),
    ),
    transport: fakes.network.wrapTransport(createTransport()),
  };
  const environment = {
    services,
    fakes,
    developmentApi: createDevelopmentApi(services),
  };
  // The end-to-end tests operate the same switches as the dev panel through this global.
  Object.assign(globalThis, { environment });
  AppRegistry.registerComponent('Firmday', () => () => (
    <DevelopmentApp environment={environment} />
  ));
  AppRegistry.runApplication('Firmday', {
    rootTag: document.getElementById('root'),
  });
}

startPreview();
