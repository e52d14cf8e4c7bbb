import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';

import { api } from './apiStub';
import { resetStores } from './trackedZustand';

jest.mock('zustand', () => require('./trackedZustand').trackedZustand);

configure({ asyncUtilTimeout: 10_000 });

// TanStack Query notifies components from a timer, which can fire between a test's statements.
notifyManager.setNotifyFunction((notify) => act(notify));

const consoleMessages: string[] = [];

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(globalThis, 'fetch').mockImplementation(api.fetch);
  // A test that expects a message sets its own implementation with jest.spyOn(console, ...).
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      consoleMessages.push(`console.${level}: ${format(...values)}`);
    });
  }
});

afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
  await api.reset();
  resetStores();
  await AsyncStorage.clear();

  if (consoleMessages.length > 0) throw new Error(consoleMessages.splice(0).join('\n\n'));
});
