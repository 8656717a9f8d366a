// Imports run one way: each layer may import only the layers before it.
const LAYERS = [
  ['types', 'utils'],
  ['domain', 'services'],
  ['api', 'storage'],
  ['sync'],
  ['auth'],
  [
    'context',
    'theme',
    'hooks',
    'components',
    'lifecycles',
    'navigation',
    'screens',
  ],
];

const DEVELOPMENT_CODE = {
  group: ['**/dev/*', '**/test/*'],
  message: 'Shipped code must not import dev/ or test/.',
};

const DEVICE_CODE = {
  group: [
    '**/native/*',
    '!@react-navigation/native/*',
    '@notifee/react-native',
    '@react-native-clipboard/clipboard',
    '@react-native-community/*',
    'react-native-audio-api',
    'react-native-blob-util',
    'react-native-calendar-events',
    'react-native-device-info',
    'react-native-encrypted-storage',
    'react-native-haptic-feedback',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Use the service that the entry point hands in.',
};

// Hermes lacks the rest of Intl, such as RelativeTimeFormat, which TypeScript accepts.
const UNSUPPORTED_INTL = {
  selector:
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]',
  message: 'Hermes does not implement this Intl API.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayerImports(directories, index) {
  const higherLayers = LAYERS.slice(index + 1).flat();
  return restrictImports(
    directories.map(directory => `src/${directory}/**`),
    [
      DEVELOPMENT_CODE,
      DEVICE_CODE,
      ...higherLayers.map(directory => ({
        group: [`../**/${directory}/*`],
        message: `${directory}/ is a higher layer.`,
      })),
    ],
  );
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/build', '/coverage', '/server', '/src/types/api.d.ts'],
  overrides: [
    restrictImports(['App.tsx', 'src/**'], [DEVELOPMENT_CODE, DEVICE_CODE]),
    ...LAYERS.map(restrictLayerImports),
    restrictImports(['index.js', 'src/native/**'], [DEVELOPMENT_CODE]),
    {
      files: ['App.tsx', 'src/**'],
      rules: { 'no-restricted-syntax': ['error', UNSUPPORTED_INTL] },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
