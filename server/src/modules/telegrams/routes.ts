import { createRoute } from '@hono/zod-openapi';
import { allowMemberOrGuest, requireMember } from '../../http/authentication.ts';
import {
  IdParamsSchema,
  defineJsonBody,
  defineJsonResponse,
  problemResponses,
} from '../../http/openApi.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { createRouter } from '../../http/router.ts';
import {
  assertSender,
  getMemberTelegramRow,
  getTelegramRowByProof,
  listMemberTelegrams,
} from './lookup.ts';
import { loadTelegram } from './responses.ts';
import { GuestProofSchema, SenderRequestSchema, TelegramSchema } from './schemas.ts';
import { cancelTelegram, discardTelegram } from './transitions.ts';

export const telegramsRouter = createRouter();

telegramsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/telegrams',
    summary: 'List the member’s telegrams',
    ...requireMember(),
    request: { query: PageQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(TelegramSchema), 'Newest first.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member } = c.var;
    return c.json(await listMemberTelegrams(dependencies, member.id, c.req.valid('query')), 200);
  },
);

telegramsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/telegrams/{id}',
    summary: 'Get one of the member’s telegrams',
    ...requireMember(),
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(TelegramSchema, 'The telegram.'), ...problemResponses },
  }),
  async (c) => {
    const { dependencies, member } = c.var;
    const row = await getMemberTelegramRow(dependencies, member.id, c.req.valid('param').id);
    return c.json(await loadTelegram(dependencies.database, row, dependencies.clock.now()), 200);
  },
);

telegramsRouter.openapi(
  createRoute({
    method: 'post',
    path: '/telegrams/lookup',
    summary: 'Find a telegram by its reference and the sender’s phone',
    request: { body: defineJsonBody(GuestProofSchema) },
    responses: { 200: defineJsonResponse(TelegramSchema, 'The telegram.'), ...problemResponses },
  }),
  async (c) => {
    const { dependencies, clientIp } = c.var;
    const row = await getTelegramRowByProof(dependencies, c.req.valid('json'), clientIp);
    return c.json(await loadTelegram(dependencies.database, row, dependencies.clock.now()), 200);
  },
);

telegramsRouter.openapi(
  createRoute({
    method: 'post',
    path: '/telegrams/{id}/cancel',
    summary: 'Cancel a paid telegram and refund it',
    ...allowMemberOrGuest(),
    request: {
      params: IdParamsSchema,
      body: { ...defineJsonBody(SenderRequestSchema), required: false },
    },
    responses: {
      200: defineJsonResponse(TelegramSchema, 'The cancelled telegram with its refund.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member, clientIp } = c.var;
    const { id } = c.req.valid('param');
    const { guestProof } = c.req.valid('json');
    await assertSender(dependencies, id, { userId: member?.id, guestProof, clientIp });
    return c.json(await cancelTelegram(dependencies, id), 200);
  },
);

telegramsRouter.openapi(
  createRoute({
    method: 'post',
    path: '/telegrams/{id}/discard',
    summary: 'Discard an unpaid telegram that a newer one replaces',
    ...allowMemberOrGuest(),
    request: {
      params: IdParamsSchema,
      body: { ...defineJsonBody(SenderRequestSchema), required: false },
    },
    responses: { 204: { description: 'The telegram can no longer be paid.' }, ...problemResponses },
  }),
  async (c) => {
    const { dependencies, member, clientIp } = c.var;
    const { id } = c.req.valid('param');
    const { guestProof } = c.req.valid('json');
    await assertSender(dependencies, id, { userId: member?.id, guestProof, clientIp });
    await discardTelegram(dependencies, id);
    return c.body(null, 204);
  },
);
