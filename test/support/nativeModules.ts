// The mocks that these libraries ship for Jest, where their native halves can't load.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));

// The router asks for the app's link scheme and the link that started it, which only a native build can tell it.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `stillgrass://${path}`,
  getLinkingURL: jest.fn(() => null),
}));

// A screen's first render loads its modules, which takes seconds on a busy machine.
jest.requireActual('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
