import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-localization', () => {
  const getCalendars = jest.fn(() => [{ timeZone: process.env.TZ, uses24hourClock: false }]);
  return { ...jest.requireActual('expo-localization'), getCalendars, useCalendars: getCalendars };
});

// The library's own mock renders a sheet's content without gestures, which need a layout.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// The test renderer has no layout, so FlashList gets an iPhone's viewport and a fixed row height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Real HTTP responses update the app at times that no act() call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
