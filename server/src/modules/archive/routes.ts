import { createRoute } from '@hono/zod-openapi';
import { requireMember } from '../../http/authentication.ts';
import {
  IdParamsSchema,
  defineJsonBody,
  defineJsonResponse,
  problemResponses,
} from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { addEntry, listEntries, removeEntry, setEntryLabel } from './entries.ts';
import {
  ArchiveEntryChangeSchema,
  ArchiveEntrySchema,
  ArchiveSchema,
  NewArchiveEntrySchema,
} from './schemas.ts';

export const archiveRouter = createRouter();

archiveRouter.openapi(
  createRoute({
    method: 'get',
    path: '/archive',
    summary: 'List saved shipments',
    ...requireMember(),
    responses: {
      200: defineJsonResponse(ArchiveSchema, 'The whole archive.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member, language } = c.var;
    return c.json({ items: await listEntries(dependencies, member.id, language) }, 200);
  },
);

archiveRouter.openapi(
  createRoute({
    method: 'post',
    path: '/archive',
    summary: 'Save a shipment',
    ...requireMember(),
    request: { body: defineJsonBody(NewArchiveEntrySchema) },
    responses: {
      201: defineJsonResponse(ArchiveEntrySchema, 'The new entry.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member, language } = c.var;
    return c.json(await addEntry(dependencies, member.id, c.req.valid('json'), language), 201);
  },
);

archiveRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/archive/{id}',
    summary: 'Label a saved shipment',
    ...requireMember(),
    request: { params: IdParamsSchema, body: defineJsonBody(ArchiveEntryChangeSchema) },
    responses: { 204: { description: 'The label is saved.' }, ...problemResponses },
  }),
  async (c) => {
    const { dependencies, member } = c.var;
    const { label } = c.req.valid('json');
    await setEntryLabel(dependencies, member.id, c.req.valid('param').id, label);
    return c.body(null, 204);
  },
);

archiveRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/archive/{id}',
    summary: 'Remove a saved shipment',
    ...requireMember(),
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'The entry is removed.' }, ...problemResponses },
  }),
  async (c) => {
    await removeEntry(c.var.dependencies, c.var.member.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
