// Enforces the dependency direction described in docs/architecture.md.

const SOURCE_DIRECTORY = 'packages/mobile/src';

/** A layer imports only itself and the layers after it. */
const LAYERS = [
  { directories: ['screens', 'navigation'] },
  { directories: ['components'] },
  { directories: ['hooks', 'context', 'theme'] },
  { directories: ['services'], forbidsReact: true },
  { directories: ['store', 'api', 'adapters'], forbidsReact: true },
  { directories: ['domain'], forbidsReact: true },
];

const developmentCode = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|e2e|benchmarks)/',
  message: 'src/ must not import development or test code.',
};

const lucideIndex = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index adds 1.9 MB.',
};

const nativeAdapters = {
  regex: '^\\.{1,2}/(.*/)?native/',
  message: 'Only main.tsx imports adapters/native/.',
};

const deviceLibraries = {
  group: [
    '@bam.tech/*',
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-ml-kit/*',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-passkey',
    'react-native-permissions',
    'react-native-sensitive-info',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Only adapters/native/ imports device libraries.',
};

const reactLibraries = {
  regex: '^react(-native)?$',
  allowTypeImports: true,
  message: 'This layer must run without React.',
};

function createHigherLayerPatterns(layerIndex) {
  return LAYERS.slice(0, layerIndex).map(({ directories }) => ({
    regex: `^(\\.\\./)+(${directories.join('|')})/`,
    message: 'A layer must not import a higher layer.',
  }));
}

function createConfig(fileGlobs, patterns) {
  return {
    files: fileGlobs.map(glob => `${SOURCE_DIRECTORY}/${glob}`),
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [developmentCode, lucideIndex, ...patterns] },
      ],
    },
  };
}

const adapterLayerIndex = LAYERS.findIndex(({ directories }) =>
  directories.includes('adapters')
);

// A later configuration replaces an earlier one for the files that both match.
export const importConfigs = [
  createConfig(['**/*.{ts,tsx}'], [nativeAdapters, deviceLibraries]),
  ...LAYERS.map(({ directories, forbidsReact }, layerIndex) =>
    createConfig(
      directories.map(directory => `${directory}/**/*.{ts,tsx}`),
      [
        nativeAdapters,
        deviceLibraries,
        ...createHigherLayerPatterns(layerIndex),
        ...(forbidsReact ? [reactLibraries] : []),
      ]
    )
  ),
  createConfig(
    ['adapters/native/**/*.{ts,tsx}'],
    createHigherLayerPatterns(adapterLayerIndex)
  ),
  createConfig(['main.tsx'], []),
];
