// Native views that have no JavaScript implementation. Device functions are ports and need no module mock.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('lottie-react-native', () => 'LottieView');

// Expo defines some globals as getters that call require. Jest's teardown reads every global, when require is closed.
Object.values(globalThis);
