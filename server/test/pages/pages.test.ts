import { describe, expect, it } from 'vitest';
import { createRouter } from '../../src/http/router.ts';
import { startTestServer } from '../support/testServer.ts';

const failingRouter = createRouter().get('/test/failure', () => {
  throw new Error('secret cause');
});
const server = await startTestServer({ extraModules: [{ routers: [failingRouter] }] });

const BROWSER_ACCEPT = 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8';

const openInBrowser = (path: string) => server.get(path, { headers: { Accept: BROWSER_ACCEPT } });

describe('a page', () => {
  it('names only fonts that the server lets browsers keep', async () => {
    const { body } = await openInBrowser('/legal/terms');
    const fontPaths = [...body.matchAll(/url\((.+?)\)/g)].map(([, path]) => path);

    const responses = await Promise.all(fontPaths.map((path) => server.get(path)));

    expect(new Set(responses.map(({ headers }) => headers.get('Cache-Control')))).toEqual(
      new Set(['public, max-age=31536000, immutable']),
    );
  });

  it('keeps its query in the link to the other language', async () => {
    const { body } = await openInBrowser('/reset-password?token=abc&lang=en');

    expect(body).toContain('href="?token=abc&amp;lang=tr"');
  });
});

describe('an error in a browser', () => {
  it('is a page with the problem’s status', async () => {
    const { status, body } = await openInBrowser('/unknown?lang=tr');

    expect(status).toBe(404);
    expect(body).toContain('<h1>Sayfa bulunamadı</h1>');
  });

  it('offers a retry after a server error', async () => {
    expect((await openInBrowser('/test/failure')).body).toContain('>Try again</a>');
  });

  it('hides the cause of a server error', async () => {
    expect((await openInBrowser('/test/failure')).body).not.toContain('secret cause');
  });
});
