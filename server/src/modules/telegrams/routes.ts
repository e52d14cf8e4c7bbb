import { createRoute } from '@hono/zod-openapi';
import { allowMemberOrGuest, requireMember } from '../../http/authentication.ts';
import {
  IdParamsSchema,
  defineJsonBody,
  defineJsonResponse,
  problemResponses,
} from '../../http/openApi.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { createRouter } from '../../http/router.ts';
import { getMemberTelegramRow, getTelegramRowByProof, listMemberTelegrams } from './lookup.ts';
import { loadTelegram } from './responses.ts';
import { CancelRequestSchema, GuestProofSchema, TelegramSchema } from './schemas.ts';
import { cancelTelegram } from './transitions.ts';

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
      body: { ...defineJsonBody(CancelRequestSchema), required: false },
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
    const authorizedRow = guestProof
      ? await getTelegramRowByProof(dependencies, guestProof, clientIp)
      : member && (await getMemberTelegramRow(dependencies, member.id, id));
    if (authorizedRow?.id !== id) throw new ApiError(commonProblems.not_found);
    return c.json(await cancelTelegram(dependencies, id), 200);
  },
);
