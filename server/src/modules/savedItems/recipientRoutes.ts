import { createRoute, z } from '@hono/zod-openapi';
import { requireMember } from '../../http/authentication.ts';
import {
  IdParamsSchema,
  defineJsonBody,
  defineJsonResponse,
  problemResponses,
} from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { deleteSavedItem } from './ownership.ts';
import { addSavedRecipient, listSavedRecipients, updateSavedRecipient } from './recipients.ts';
import { SavedRecipientInputSchema, SavedRecipientSchema } from './schemas.ts';
import { savedRecipients } from './tables.ts';

export const savedRecipientsRouter = createRouter();

savedRecipientsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/saved-recipients',
    summary: 'List saved recipients',
    ...requireMember(),
    responses: {
      200: defineJsonResponse(
        z.object({ items: z.array(SavedRecipientSchema) }),
        'All of them, by name.',
      ),
      ...problemResponses,
    },
  }),
  async (c) =>
    c.json({ items: await listSavedRecipients(c.var.dependencies, c.var.member.id) }, 200),
);

savedRecipientsRouter.openapi(
  createRoute({
    method: 'post',
    path: '/saved-recipients',
    summary: 'Save a recipient',
    ...requireMember(),
    request: { body: defineJsonBody(SavedRecipientInputSchema) },
    responses: {
      201: defineJsonResponse(SavedRecipientSchema, 'The new entry, or an identical existing one.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member } = c.var;
    return c.json(
      await addSavedRecipient(dependencies, member.id, c.req.valid('json').address),
      201,
    );
  },
);

savedRecipientsRouter.openapi(
  createRoute({
    method: 'put',
    path: '/saved-recipients/{id}',
    summary: 'Replace a saved recipient',
    ...requireMember(),
    request: { params: IdParamsSchema, body: defineJsonBody(SavedRecipientInputSchema) },
    responses: { 200: defineJsonResponse(SavedRecipientSchema, 'The entry.'), ...problemResponses },
  }),
  async (c) => {
    const key = { id: c.req.valid('param').id, userId: c.var.member.id };
    return c.json(
      await updateSavedRecipient(c.var.dependencies, key, c.req.valid('json').address),
      200,
    );
  },
);

savedRecipientsRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/saved-recipients/{id}',
    summary: 'Delete a saved recipient',
    ...requireMember(),
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'Deleted.' }, ...problemResponses },
  }),
  async (c) => {
    const key = { id: c.req.valid('param').id, userId: c.var.member.id };
    await deleteSavedItem(c.var.dependencies.database, savedRecipients, key);
    return c.body(null, 204);
  },
);
