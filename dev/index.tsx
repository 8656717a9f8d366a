// The entry point of debug builds: the device's own services, with fake billing and push.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Suspense, use } from 'react';
import { NativeModules } from 'react-native';
import { createDeviceServices } from '../src/native/createDeviceServices';
import { registerApp } from '../src/native/registerApp';
import { DevelopmentApp } from './DevelopmentApp';
import { createDevelopmentApi, fetchApiBaseUrl } from './developmentApi';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakePush } from './fakes/createFakePush';
import type { Environment } from './panel/EnvironmentContext';
import { persistFakes } from './persistFakes';

async function createEnvironment(): Promise<Environment> {
  const deviceServices = createDeviceServices();
  const fakes = { billing: createFakeBilling(), push: createFakePush() };
  await persistFakes(fakes, createAsyncStorage('firmday-fakes'));
  const services = {
    ...deviceServices,
    apiBaseUrl: await fetchApiBaseUrl(
      NativeModules.SourceCode.getConstants().scriptURL,
    ),
    billing: fakes.billing,
    // The permission stays real, because local reminders need it.
    push: {
      ...deviceServices.push,
      getToken: fakes.push.getToken,
      onToken: fakes.push.onToken,
    },
  };
  return { services, fakes, developmentApi: createDevelopmentApi(services) };
}

const environmentPromise = createEnvironment();

function PhoneApp() {
  return <DevelopmentApp environment={use(environmentPromise)} />;
}

registerApp(() => (
  <Suspense>
    <PhoneApp />
  </Suspense>
));
