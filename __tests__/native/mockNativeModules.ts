/** Replaces everything that needs a device, so that a test can load the real services. */

// axios looks for this global when it loads. Jest's environment has none.
global.XMLHttpRequest = jest.fn();

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-audio-api', () =>
  require('react-native-audio-api/mock'),
);
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-calendar-events', () => ({
  checkPermissions: async () => 'undetermined',
}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-encrypted-storage', () => ({
  getItem: async () => null,
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));

jest.mock('../../src/native/specs/NativeApns', () => {
  const { Platform } = require('react-native');
  const { createEventEmitter } = require('./support');
  return Platform.OS === 'ios'
    ? { requestToken: jest.fn(), onToken: createEventEmitter() }
    : null;
});
jest.mock('../../src/native/specs/NativeBuildConfiguration', () => ({
  getApiBaseUrl: jest.fn(() => 'https://api.example.com'),
}));
jest.mock('../../src/native/specs/NativeStoreBilling', () => ({
  listUnfinishedPurchaseTokens: jest.fn(async () => []),
  observePurchases: jest.fn(),
  onPurchase: require('./support').createEventEmitter(),
}));
