import { afterEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 120_000 });

// jest-expo mocks Expo's native modules. These libraries publish mocks of their own.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-maps', () => jest.requireActual('./maps-mock'));
jest.mock('socket.io-client', () => jest.requireActual('@ekraah/test/socket-server'));

afterEach(() => jest.requireMock('socket.io-client').socketServer.resetState());
