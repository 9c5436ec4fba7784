// Published as ES modules, which Jest needs compiled.
const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'lucide',
  '@vexflow-fonts',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.js'],
  resolver: 'react-native-worklets/jest/resolver',
  // Global lookups are slow in Jest's sandbox, and the renderer calls Math for every sample.
  sandboxInjectedGlobals: ['Math'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${COMPILED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  projects: ['ios', 'android'].map(project),
  maxWorkers: '100%',
  testTimeout: 120000,
};
