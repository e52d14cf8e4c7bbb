import { createMiddleware } from 'hono/factory';

/**
 * The browser preview pays in a popup and waits for it to close, because it cannot receive the
 * app's deep link. This keeps the popup attached to its opener and closes it on the return page.
 */
export const supportPaymentPopup = createMiddleware(async (c, next) => {
  await next();
  c.res.headers.delete('Cross-Origin-Opener-Policy');
  if (!c.req.path.startsWith('/payments/return/')) return;

  const page = await c.res.text();
  c.res.headers.delete('Content-Security-Policy');
  c.res = new Response(page.replace('<script>', '<script>if (opener) close(); else '), c.res);
});
