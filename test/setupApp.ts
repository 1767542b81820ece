import { configure } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import './setupDatabase';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest computes no layout, so a list's batch timer mounts no row and only updates state outside
// `act`. With the longest period that `setTimeout` accepts, it never fires.
FlatList.defaultProps = { updateCellsBatchingPeriod: 2 ** 31 - 1 };

configure({ asyncUtilTimeout: 15_000 });
