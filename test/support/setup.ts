import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import '../../src/i18n/setup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({
  isLoaded: () => true,
  loadAsync: async () => undefined,
  useFonts: () => [true, null],
}));

// The real button calls onPress three animation frames late, outside the act() scope of a press.
// The end-to-end tests use the real one.
jest.mock('@rcaferati/react-native-awesome-button', () => {
  const { createElement } = require('react');
  const { Pressable } = require('react-native');
  return function ImmediateButton({ dangerouslySetPressableProps, ...props }) {
    return createElement(Pressable, { role: 'button', ...dangerouslySetPressableProps, ...props });
  };
});

// FlashList renders only the rows that fit its measured size, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

configure({ asyncUtilTimeout: 15_000 });

// Delivers query updates within the act() scope that caused them.
notifyManager.setScheduler(queueMicrotask);

// Garbage-collection timers of the query cache must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});
