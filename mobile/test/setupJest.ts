jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Libraries warn when they find no native view, and the test renderer has none. */
const MISSING_NATIVE_VIEW_WARNING = /find the scrollable node handle|Unable to find HostComponent/;
const { warn } = console;
console.warn = (...args) => {
  if (!MISSING_NATIVE_VIEW_WARNING.test(String(args[0]))) {
    warn(...args);
  }
};
