import 'react-native-gesture-handler/jestSetup';
import 'react-native-unistyles/mocks';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The published build is not processed by the worklets Babel plugin.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// FlashList's own jestSetup also replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// @exodus/bytes takes a global Buffer to mean Node's TextDecoder, but Expo's decodes only UTF-8.
// It is therefore loaded as on a phone, which has no Buffer.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/multi-byte.js');
globalThis.Buffer = nodeBuffer;
