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
import { SavedTextInputSchema, SavedTextSchema } from './schemas.ts';
import { savedTexts } from './tables.ts';
import { addSavedText, listSavedTexts, updateSavedText } from './texts.ts';

export const savedTextsRouter = createRouter();

savedTextsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/saved-texts',
    summary: 'List saved texts',
    ...requireMember(),
    responses: {
      200: defineJsonResponse(
        z.object({ items: z.array(SavedTextSchema) }),
        'All of them, by title.',
      ),
      ...problemResponses,
    },
  }),
  async (c) => c.json({ items: await listSavedTexts(c.var.dependencies, c.var.member.id) }, 200),
);

savedTextsRouter.openapi(
  createRoute({
    method: 'post',
    path: '/saved-texts',
    summary: 'Save a text',
    ...requireMember(),
    request: { body: defineJsonBody(SavedTextInputSchema) },
    responses: {
      201: defineJsonResponse(SavedTextSchema, 'The new entry, or an identical existing one.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member } = c.var;
    return c.json(await addSavedText(dependencies, member.id, c.req.valid('json')), 201);
  },
);

savedTextsRouter.openapi(
  createRoute({
    method: 'put',
    path: '/saved-texts/{id}',
    summary: 'Replace a saved text',
    ...requireMember(),
    request: { params: IdParamsSchema, body: defineJsonBody(SavedTextInputSchema) },
    responses: { 200: defineJsonResponse(SavedTextSchema, 'The entry.'), ...problemResponses },
  }),
  async (c) => {
    const key = { id: c.req.valid('param').id, userId: c.var.member.id };
    return c.json(await updateSavedText(c.var.dependencies, key, c.req.valid('json')), 200);
  },
);

savedTextsRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/saved-texts/{id}',
    summary: 'Delete a saved text',
    ...requireMember(),
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'Deleted.' }, ...problemResponses },
  }),
  async (c) => {
    const key = { id: c.req.valid('param').id, userId: c.var.member.id };
    await deleteSavedItem(c.var.dependencies.database, savedTexts, key);
    return c.body(null, 204);
  },
);
