jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The test renderer has no native views, and the sheet warns when its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

// Screen tests run on a fake clock; see `advanceTime` in renderApp.tsx.
if (expect.getState().testPath?.endsWith('.tsx')) {
  beforeEach(() => jest.useFakeTimers());
}
