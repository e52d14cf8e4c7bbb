import { api, API_URL, createProblem } from '@/__tests__/support';
import { createApiClient, readBody, REQUEST_TIMEOUT_MS } from '@/lib/api/client';
import { NetworkError } from '@/lib/api/errors';
import { useAuthStore } from '@/lib/auth/authStore';
import { useConnectivityStore } from '@/lib/connectivity/connectivityStore';
import { useSettingsStore } from '@/lib/settings/settingsStore';

const onUnauthorized = jest.fn();
const client = createApiClient({ baseUrl: API_URL, onUnauthorized });
const fetchArchive = () => readBody(client.GET('/archive'));

afterEach(() => jest.useRealTimers());

describe('the API client', () => {
  it('sends the language and the token', async () => {
    useSettingsStore.setState({ language: 'tr' });
    useAuthStore.setState({ token: 'secret' });
    api.on('GET /archive', { items: [] });

    await fetchArchive();

    expect(api.getRequests()[0].headers).toMatchObject({
      'accept-language': 'tr',
      authorization: 'Bearer secret',
    });
  });

  it('times out after 10 seconds and marks the server unreachable', async () => {
    jest.useFakeTimers();
    api.stall('GET /archive');

    const result = fetchArchive().catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await result).toBeInstanceOf(NetworkError);
    expect(useConnectivityStore.getState().isServerReachable).toBe(false);
  });

  it.each(['', '{"items":['])('treats the truncated body %p as a network failure', async (body) => {
    const headers = { 'Content-Type': 'application/json' };
    api.on('GET /archive', new Response(body, { headers }));

    await expect(fetchArchive()).rejects.toBeInstanceOf(NetworkError);
  });

  it('treats a PDF shorter than its Content-Length as a network failure', async () => {
    const headers = { 'Content-Type': 'application/pdf', 'Content-Length': '900' };
    api.on('GET /archive', new Response('%PDF-', { headers }));

    await expect(fetchArchive()).rejects.toBeInstanceOf(NetworkError);
  });

  it("gives a proxy's HTML error page a readable message", async () => {
    api.on('GET /archive', new Response('<h1>Bad gateway</h1>', { status: 502 }));

    await expect(fetchArchive()).rejects.toThrow('Our service isn’t responding');
  });

  it('reports a 401 for the current token', async () => {
    useAuthStore.setState({ token: 'current' });
    api.on('GET /archive', createProblem(401, 'unauthenticated'));

    await fetchArchive().catch(() => undefined);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it('ignores a late 401 for an earlier token', async () => {
    useAuthStore.setState({ token: 'earlier' });
    api.on('GET /archive', () => {
      useAuthStore.setState({ token: 'current' });
      return createProblem(401, 'unauthenticated');
    });

    await fetchArchive().catch(() => undefined);

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
