import './mockNativeModules';
import { createDeviceServices } from '../../src/native/createDeviceServices';
import apns from '../../src/native/specs/NativeApns';
import buildConfiguration from '../../src/native/specs/NativeBuildConfiguration';
import store from '../../src/native/specs/NativeStoreBilling';

test('takes apiBaseUrl from the build configuration', () => {
  expect(createDeviceServices().apiBaseUrl).toBe('https://api.example.com');
});

test('accepts the empty address of a debug build', () => {
  buildConfiguration.getApiBaseUrl.mockReturnValueOnce('');
  expect(createDeviceServices().apiBaseUrl).toBe('');
});

test('contacts neither the store nor APNs', () => {
  createDeviceServices();
  expect(store.observePurchases).not.toHaveBeenCalled();
  expect(store.listUnfinishedPurchaseTokens).not.toHaveBeenCalled();
  expect(apns.requestToken).not.toHaveBeenCalled();
});
