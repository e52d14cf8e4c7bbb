import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices, createTestQueryClient, testMember } from '@/__tests__/support';
import { updateMember, useAuthStore } from '@/lib/auth/authStore';
import {
  continueAsGuest,
  endSession,
  expireSession,
  restoreSession,
  startSession,
  TOKEN_STORAGE_KEY,
} from '@/lib/auth/session';
import { getDraft, saveDraft } from '@/lib/drafts/draftStore';
import { useSettingsStore } from '@/lib/settings/settingsStore';

const session = { token: 'secret-token', user: testMember };

function createDependencies() {
  return { services: createFakeServices(), queryClient: createTestQueryClient() };
}

async function signInWithDraft() {
  const dependencies = createDependencies();
  await startSession(dependencies, session);
  saveDraft('telegram', { text: 'Nice yıllara' });
  dependencies.queryClient.setQueryData(['archive', testMember.id], []);
  return dependencies;
}

describe('signing in', () => {
  it('keeps the token out of AsyncStorage', async () => {
    await signInWithDraft();

    const storedItems = JSON.stringify(
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    );
    expect(storedItems).toContain(testMember.id);
    expect(storedItems).not.toContain(session.token);
  });

  it('applies the member’s language and theme', async () => {
    await startSession(createDependencies(), {
      ...session,
      user: { ...testMember, language: 'tr', theme: 'dark' },
    });

    expect(useSettingsStore.getState()).toEqual({ language: 'tr', theme: 'dark' });
  });

  it('keeps what the user typed as a guest', async () => {
    saveDraft('telegram', { text: 'Tebrikler' });

    await startSession(createDependencies(), session);

    expect(getDraft('telegram')).toBeDefined();
  });
});

describe('launching', () => {
  it('restores the token without a request', async () => {
    const { services } = await signInWithDraft();
    useAuthStore.setState({ token: null });

    await restoreSession(services);

    expect(useAuthStore.getState()).toMatchObject({ status: 'member', token: session.token });
  });

  it('deletes a token that outlived an uninstall', async () => {
    const services = createFakeServices();
    await services.secureStorage.setItem(TOKEN_STORAGE_KEY, session.token);

    await restoreSession(services);

    expect(await services.secureStorage.getItem(TOKEN_STORAGE_KEY)).toBeNull();
  });

  it('asks to sign in again when a restored backup has no token', async () => {
    await signInWithDraft();

    await restoreSession(createFakeServices());

    expect(useAuthStore.getState()).toMatchObject({ status: 'expired', user: null });
  });

  it('drops a restored backup’s cache when a guest comes next', async () => {
    const dependencies = await signInWithDraft();
    await restoreSession(createFakeServices());

    await continueAsGuest(dependencies);

    expect(dependencies.queryClient.getQueryCache().getAll()).toEqual([]);
  });
});

it.each([endSession, expireSession])('%p removes the token and the cache', async (closeSession) => {
  const dependencies = await signInWithDraft();

  await closeSession(dependencies);

  expect(await dependencies.services.secureStorage.getItem(TOKEN_STORAGE_KEY)).toBeNull();
  expect(dependencies.queryClient.getQueryCache().getAll()).toEqual([]);
});

describe('signing out', () => {
  it('erases the drafts', async () => {
    await endSession(await signInWithDraft());

    expect(getDraft('telegram')).toBeUndefined();
  });

  it('ignores a profile that arrives afterwards', async () => {
    await endSession(await signInWithDraft());

    updateMember(testMember);

    expect(useAuthStore.getState().user).toBeNull();
  });
});

describe('drafts after a 401', () => {
  beforeEach(async () => expireSession(await signInWithDraft()));

  it('are kept for the same member', async () => {
    await startSession(createDependencies(), session);

    expect(getDraft('telegram')?.values).toEqual({ text: 'Nice yıllara' });
  });

  it('are erased for another member, also after a restart', async () => {
    await restoreSession(createFakeServices());

    await startSession(createDependencies(), { ...session, user: { ...testMember, id: 'other' } });

    expect(getDraft('telegram')).toBeUndefined();
  });

  it('are erased for a guest', async () => {
    await continueAsGuest(createDependencies());

    expect(getDraft('telegram')).toBeUndefined();
  });
});
