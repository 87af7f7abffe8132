import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaFrame: () => ({ x: 0, y: 0, width: 390, height: 844 }),
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  // The library's mock omits the handle, which holds a sheet's title.
  default: ({ handleComponent: Handle, children }) => (
    <>
      <Handle />
      {children}
    </>
  ),
}));

jest.useFakeTimers();
setUpTests();
