const { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } = require('react-native-reanimated');

setUpTests();
// @gorhom/bottom-sheet passes dependency arrays, about which Reanimated warns for every sheet.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
require('@shopify/flash-list/jestSetup');
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
