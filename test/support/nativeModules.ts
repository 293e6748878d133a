// The mocks that these libraries ship for Jest, where their native halves can't load.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));

// A screen's first render loads its modules, which takes seconds on a busy machine.
jest.requireActual('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
