import { createRoute, z } from '@hono/zod-openapi';
import { requireOperator } from '../../../http/authentication.ts';
import {
  IdParamsSchema,
  defineJsonBody,
  defineJsonResponse,
  problemResponses,
} from '../../../http/openApi.ts';
import { createRouter } from '../../../http/router.ts';
import { createCategory, deleteCategory, listCategories, updateCategory } from './categories.ts';
import { CategoryInputSchema, CategoryUpdateSchema, OperatorCategorySchema } from './schemas.ts';

export const categoryOperatorRouter = createRouter();

categoryOperatorRouter.openapi(
  createRoute({
    method: 'get',
    path: '/operator/categories',
    summary: 'List categories in both languages',
    ...requireOperator('shop'),
    responses: {
      200: defineJsonResponse(
        z.object({ items: z.array(OperatorCategorySchema) }),
        'In display order.',
      ),
      ...problemResponses,
    },
  }),
  async (c) => c.json({ items: await listCategories(c.var.dependencies.database) }, 200),
);

categoryOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/categories',
    summary: 'Create a category',
    ...requireOperator('shop'),
    request: { body: defineJsonBody(CategoryInputSchema) },
    responses: {
      201: defineJsonResponse(OperatorCategorySchema, 'The category.'),
      ...problemResponses,
    },
  }),
  async (c) => c.json(await createCategory(c.var.dependencies.database, c.req.valid('json')), 201),
);

categoryOperatorRouter.openapi(
  createRoute({
    method: 'put',
    path: '/operator/categories/{id}',
    summary: 'Rename or reorder a category',
    ...requireOperator('shop'),
    request: { params: IdParamsSchema, body: defineJsonBody(CategoryUpdateSchema) },
    responses: {
      200: defineJsonResponse(OperatorCategorySchema, 'The category.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await updateCategory(c.var.dependencies.database, id, c.req.valid('json')), 200);
  },
);

categoryOperatorRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/operator/categories/{id}',
    summary: 'Delete an empty category',
    ...requireOperator('shop'),
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'Deleted.' }, ...problemResponses },
  }),
  async (c) => {
    await deleteCategory(c.var.dependencies.database, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
