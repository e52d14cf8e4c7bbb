import { createRoute } from '@hono/zod-openapi';
import { requireOperator } from '../../http/authentication.ts';
import { defineJsonBody, defineJsonResponse, problemResponses } from '../../http/openApi.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createRouter } from '../../http/router.ts';
import { getConsignmentRow, hasBarcodeOrReference, listPickups } from './lookup.ts';
import { toOperatorConsignment } from './responses.ts';
import {
  AcceptanceSchema,
  CodeParamsSchema,
  OperatorConsignmentSchema,
  PickupListQuerySchema,
} from './schemas.ts';
import { acceptConsignment } from './transitions.ts';

export const consignmentsOperatorRouter = createRouter();

consignmentsOperatorRouter.openapi(
  createRoute({
    method: 'get',
    path: '/operator/pickups',
    summary: 'List the paid orders that await pickup on a day',
    ...requireOperator('consignments'),
    request: { query: PickupListQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(OperatorConsignmentSchema), 'Oldest first.'),
      ...problemResponses,
    },
  }),
  async (c) => c.json(await listPickups(c.var.dependencies, c.req.valid('query')), 200),
);

consignmentsOperatorRouter.openapi(
  createRoute({
    method: 'get',
    path: '/operator/consignments/{code}',
    summary: 'Find a consignment by its barcode or reference',
    ...requireOperator('consignments'),
    request: { params: CodeParamsSchema },
    responses: {
      200: defineJsonResponse(OperatorConsignmentSchema, 'The consignment.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { code } = c.req.valid('param');
    const row = await getConsignmentRow(c.var.dependencies.database, hasBarcodeOrReference(code));
    return c.json(toOperatorConsignment(row), 200);
  },
);

consignmentsOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/consignments/{code}/accept',
    summary: 'Accept a consignment at a branch or on pickup',
    ...requireOperator('consignments'),
    request: { params: CodeParamsSchema, body: defineJsonBody(AcceptanceSchema) },
    responses: {
      200: defineJsonResponse(OperatorConsignmentSchema, 'The accepted consignment.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { code } = c.req.valid('param');
    const row = await acceptConsignment(c.var.dependencies, code, c.req.valid('json').place);
    return c.json(toOperatorConsignment(row), 200);
  },
);
