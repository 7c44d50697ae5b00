// Native views that have no JavaScript implementation. Device functions are ports and need no module mock.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('lottie-react-native', () => 'LottieView');

// React Native installs these at start-up, and its Jest preset does not.
globalThis.requestIdleCallback = jest.fn();
globalThis.cancelIdleCallback = jest.fn();

// Expo defines some globals as getters that call require. Jest's teardown reads every global, when require is closed.
Object.values(globalThis);
