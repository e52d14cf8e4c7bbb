import { createRoute, z } from '@hono/zod-openapi';
import { requireMember } from '../../http/authentication.ts';
import { IdParamsSchema, defineJsonResponse, problemResponses } from '../../http/openApi.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { createRouter } from '../../http/router.ts';
import { renderLabel } from './label.ts';
import { getConsignmentRow, isOwnConsignment, listMemberConsignments } from './lookup.ts';
import { loadConsignment } from './responses.ts';
import { ConsignmentSchema } from './schemas.ts';
import { cancelConsignment, discardDraft } from './transitions.ts';

/** Rendering blocks the event loop while it subsets the fonts. */
const LABELS_PER_MEMBER: RateLimit = {
  name: 'consignmentLabel',
  store: 'memory',
  maxCount: 30,
  windowSeconds: 60,
};

export const consignmentsRouter = createRouter();

consignmentsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/consignments',
    summary: 'List the member’s consignments',
    ...requireMember(),
    request: { query: PageQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(ConsignmentSchema), 'Newest first.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member } = c.var;
    return c.json(await listMemberConsignments(dependencies, member.id, c.req.valid('query')), 200);
  },
);

consignmentsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/consignments/{id}',
    summary: 'Get one of the member’s consignments',
    ...requireMember(),
    request: { params: IdParamsSchema },
    responses: {
      200: defineJsonResponse(ConsignmentSchema, 'The consignment.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { database, clock } = c.var.dependencies;
    const row = await getConsignmentRow(
      database,
      isOwnConsignment(c.var.member.id, c.req.valid('param').id),
    );
    return c.json(await loadConsignment(database, row, clock.now()), 200);
  },
);

consignmentsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/consignments/{id}/label',
    summary: 'Get the label of a submitted consignment',
    ...requireMember(),
    request: { params: IdParamsSchema },
    responses: {
      200: {
        description: 'One A6 page.',
        content: { 'application/pdf': { schema: z.string().openapi({ format: 'binary' }) } },
      },
      ...problemResponses,
    },
  }),
  async (c) => {
    const { database, rateLimiter } = c.var.dependencies;
    await rateLimiter.consume(LABELS_PER_MEMBER, c.var.member.id);
    const row = await getConsignmentRow(
      database,
      isOwnConsignment(c.var.member.id, c.req.valid('param').id),
    );
    return c.body(new Uint8Array(await renderLabel(row)), 200, {
      'Content-Type': 'application/pdf',
      'Content-Disposition': `inline; filename="turna-${row.reference}.pdf"`,
    });
  },
);

consignmentsRouter.openapi(
  createRoute({
    method: 'post',
    path: '/consignments/{id}/cancel',
    summary: 'Cancel a draft or submitted consignment, and refund it if it was paid',
    ...requireMember(),
    request: { params: IdParamsSchema },
    responses: {
      200: defineJsonResponse(ConsignmentSchema, 'The cancelled consignment.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member } = c.var;
    return c.json(await cancelConsignment(dependencies, member.id, c.req.valid('param').id), 200);
  },
);

consignmentsRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/consignments/{id}',
    summary: 'Discard an unpaid order that a newer consignment replaces',
    ...requireMember(),
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'The draft can no longer be paid.' }, ...problemResponses },
  }),
  async (c) => {
    await discardDraft(c.var.dependencies, c.var.member.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
