import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { requestId } from 'hono/request-id';
import { createApp } from '../src/app.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { handleError } from '../src/http/errorHandler.ts';
import { provideContext } from '../src/http/middleware.ts';
import type { AppEnv } from '../src/http/router.ts';
import { createFaultRouter } from './faults.ts';
import { devFeatures } from './features/index.ts';
import type { ReceivedMail } from './mailServer.ts';
import { supportPaymentPopup } from './paymentPopup.ts';

/** The real app behind CORS (for the browser preview), fault injection and the `/dev` routes. */
export function createDevApp(dependencies: Dependencies, receivedMail: ReceivedMail[]) {
  const app = createApp(dependencies);
  const devApp = new Hono<AppEnv>();

  devApp.use(cors({ exposeHeaders: ['Retry-After'], maxAge: 3600 }));
  // An injected fault is answered exactly as a real one.
  devApp.use(provideContext(dependencies), requestId());
  devApp.onError(handleError);
  devApp.route('/', createFaultRouter());
  devApp.get('/dev/mail', (c) => {
    const recipient = c.req.query('to');
    return c.json(receivedMail.filter((mail) => !recipient || mail.to === recipient));
  });
  for (const feature of devFeatures) {
    if (feature.createRouter) devApp.route('/dev', feature.createRouter(dependencies));
  }
  devApp.use('/payments/*', supportPaymentPopup);
  devApp.all('*', (c) => app.fetch(c.req.raw, c.env));

  return devApp;
}
