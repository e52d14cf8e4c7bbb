import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import { api, API_URL, createFakeServices, TEST_TOKEN, testMember } from '@/__tests__/support';
import { createPayment, testAttempt } from '@/__tests__/support/payments';
import { createShipment, stubTracking } from '@/__tests__/support/shipments';
import { App } from '@/app/App';
import { TOKEN_STORAGE_KEY } from '@/lib/auth/session';
import { ATTEMPT_STORAGE_KEY } from '@/lib/payments/attemptStore';
import type { AppServices } from '@/lib/services/AppServices';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'turna' } },
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('socket.io-client', () => ({ io: () => ({ on: jest.fn(), disconnect: jest.fn() }) }));

let services: AppServices;

beforeEach(() => {
  // The tab navigator and the query cache start timers that would outlive a test.
  jest.useFakeTimers();
  services = createFakeServices();
});

function storeState(key: string, state: object) {
  return AsyncStorage.setItem(key, JSON.stringify({ state, version: 0 }));
}

async function storeMemberSession() {
  await storeState('auth', { status: 'member', user: testMember });
  await services.secureStorage.setItem(TOKEN_STORAGE_KEY, TEST_TOKEN);
  api.on('GET /me', testMember);
  api.on('GET /archive', { items: [] });
  api.on('GET /locker-parcels', { items: [] });
}

function launchApp(initialUrl: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  return renderAsync(<App services={services} apiUrl={API_URL} />);
}

describe('a cold start', () => {
  it('shows Sign-in on a fresh install', async () => {
    await launchApp();

    expect(await screen.findByRole('button', { name: 'Continue as guest' })).toBeVisible();
  });

  it('hides the splash screen once a screen is shown', async () => {
    await launchApp();

    await screen.findByRole('button', { name: 'Continue as guest' });

    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it('opens Home for a stored session', async () => {
    await storeMemberSession();

    await launchApp();

    expect(await screen.findByRole('heading', { name: /Ayşe/ })).toBeVisible();
  });

  it('hands the stored theme to the native views', async () => {
    await storeState('settings', { language: 'en', theme: 'dark' });

    await launchApp();

    await screen.findByRole('button', { name: 'Continue as guest' });
    expect(services.applyNativeTheme).toHaveBeenLastCalledWith('dark', 'dark');
  });

  it('opens the result of an interrupted payment', async () => {
    await storeState('auth', { status: 'guest' });
    await services.secureStorage.setItem(ATTEMPT_STORAGE_KEY, JSON.stringify(testAttempt));
    api.on('GET /payments/{id}', createPayment({ status: 'paid' }));

    await launchApp();

    expect(await screen.findByRole('heading', { name: 'Your telegram is booked' })).toBeVisible();
  });
});

describe('a cold start from a link', () => {
  const SHIPMENT_URL = 'turna://shipment/KP04821937465';

  beforeEach(() => stubTracking(createShipment()));

  it('opens a public screen on a fresh install', async () => {
    await launchApp(SHIPMENT_URL);

    expect(await screen.findByText(/^Last update/)).toBeVisible();
  });

  it('has Home behind the linked screen', async () => {
    await storeState('auth', { status: 'guest' });
    await launchApp(SHIPMENT_URL);

    await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });

  it('asks a guest to sign in for a member-only screen', async () => {
    await storeState('auth', { status: 'guest' });

    await launchApp('turna://orders');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});
