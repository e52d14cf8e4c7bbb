import { describe, expect, it } from 'vitest';
import { OPERATOR_SCOPES } from '../../src/modules/operatorKeys/keys.ts';
import { createMember, createOperatorKey } from '../support/fixtures.ts';
import { startTestServer } from '../support/testServer.ts';
import { publicRoutes } from './publicRoutes.ts';

type SecurityRequirement = { memberToken?: string[]; operatorKey?: string[] };
type Paths = Record<string, Record<string, { security?: SecurityRequirement[] }>>;

const server = await startTestServer();
const paths: Paths = (await server.get('/openapi.json')).body.paths;

const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security = [{}] }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    allowsGuests: security.some((requirement) => Object.keys(requirement).length === 0),
    acceptsMembers: security.some((requirement) => requirement.memberToken),
    scope: security[0]?.operatorKey?.[0],
    async getStatus(token?: string) {
      const url = path.replace(/\{\w+\}/g, crypto.randomUUID());
      return (await server.request(method.toUpperCase(), url, { token })).status;
    },
  })),
);

describe('the routes in openapi.json', () => {
  it('are open to guests only if listed as public', () => {
    const guestRoutes = routes.filter((route) => route.allowsGuests).map((route) => route.name);

    expect(guestRoutes.filter((name) => !publicRoutes.includes(name))).toEqual([]);
  });

  it.each(routes.filter((route) => !publicRoutes.includes(route.name)))(
    '$name refuses a missing token',
    async ({ getStatus }) => {
      expect(await getStatus()).toBe(401);
    },
  );

  it.each(routes.filter((route) => route.acceptsMembers))(
    '$name refuses an operator key',
    async ({ getStatus }) => {
      expect(await getStatus(await createOperatorKey(server, ...OPERATOR_SCOPES))).toBe(401);
    },
  );

  describe.each(routes.filter((route) => route.name.includes(' /operator/')))('$name', (route) => {
    it("refuses a member's token", async () => {
      expect(await route.getStatus((await createMember(server)).token)).toBe(401);
    });

    it('refuses a key that has every other scope', async () => {
      const otherScopes = OPERATOR_SCOPES.filter((scope) => scope !== route.scope);

      expect(await route.getStatus(await createOperatorKey(server, ...otherScopes))).toBe(403);
    });
  });
});

describe("a member's token", () => {
  it('identifies the member', async () => {
    const { id, token } = await createMember(server);

    expect((await server.get('/me', { token })).body.id).toBe(id);
  });

  it('is refused after it expires', async () => {
    const { token } = await createMember(server);

    server.clock.advance({ years: 1 });

    expect((await server.get('/me', { token })).status).toBe(401);
  });
});
