import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270110 });

// Node has these constructors and Hermes does not.
for (const name of ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat']) {
  Reflect.deleteProperty(Intl, name);
}

// Third-party native modules that jest-expo does not mock.
jest.mock('expo-video', () => jest.requireActual('./fakes/expo-video'));
// Without this mock, expo-router/testing-library silently replaces Reanimated with an empty object.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// Jest resolves the CommonJS build, whose gesture callbacks are not workletized; Metro uses src/.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
