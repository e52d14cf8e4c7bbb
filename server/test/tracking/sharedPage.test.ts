import { describe, expect, it } from 'vitest';
import { createShipment } from '../support/fixtures.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('GET /track/{trackingNo}', () => {
  it('links to the shipment in the app', async () => {
    const trackingNo = await createShipment(server);

    const { body } = await server.get(`/track/${trackingNo.toLowerCase()}`);

    expect(body).toContain(`href="turna://shipment/${trackingNo}"`);
  });

  it("shows events in Istanbul time and the link's language", async () => {
    const events = [{ time: new Date('2027-01-10T22:30:00Z'), code: 'EDG', place: 'Kadıköy' }];
    const trackingNo = await createShipment(server, { events });

    const { body } = await server.get(`/track/${trackingNo}?lang=tr`, { language: 'en' });

    expect(body).toContain('11 Ocak 2027 01:30');
  });

  it("escapes the operator's text", async () => {
    const events = [{ time: server.clock.now(), code: 'EMA', place: '<b>Ankara</b>' }];

    const { body } = await server.get(`/track/${await createShipment(server, { events })}`);

    expect(body).toContain('&lt;b&gt;Ankara&lt;/b&gt;');
  });

  it('allows no script', async () => {
    const { headers } = await server.get(`/track/${await createShipment(server)}`);

    expect(headers.get('Content-Security-Policy')).toContain("script-src 'none'");
  });

  it.each(['KP00000000000', 'a%00b', '%E0%A4%A'])('answers %s with a 404 page', async (path) => {
    const { status, body } = await server.get(`/track/${path}`);

    expect(status).toBe(404);
    expect(body).toContain('Shipment not found');
  });
});
