import { configure } from '@testing-library/react-native';
import { configureGlobal } from 'fast-check';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });
configureGlobal({ seed: 20270110 });

// @react-navigation/stack triggers this warning on import, once in every test file.
const printWarning = console.warn;
console.warn = (...parts) => {
  if (!String(parts[0]).startsWith('InteractionManager has been deprecated')) {
    printWarning(...parts);
  }
};
