import { createRoute } from '@hono/zod-openapi';
import { requireOperator } from '../../../http/authentication.ts';
import { IdempotencyHeadersSchema, runIdempotently } from '../../../http/idempotency.ts';
import {
  IdParamsSchema,
  defineJsonBody,
  defineJsonResponse,
  problemResponses,
} from '../../../http/openApi.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { createRouter } from '../../../http/router.ts';
import { addImage, deleteImage } from './images.ts';
import {
  adjustStock,
  createProduct,
  getOperatorProduct,
  listOperatorProducts,
  updateProduct,
} from './productEditing.ts';
import { convertUpload } from './renditions.ts';
import {
  OperatorProductSchema,
  ProductInputSchema,
  ProductQuerySchema,
  ProductUpdateSchema,
  StockAdjustmentSchema,
} from './schemas.ts';

export const productOperatorRouter = createRouter();

productOperatorRouter.openapi(
  createRoute({
    method: 'get',
    path: '/operator/products',
    summary: 'List products, including unlisted ones',
    ...requireOperator('shop'),
    request: { query: ProductQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(OperatorProductSchema), 'One page.'),
      ...problemResponses,
    },
  }),
  async (c) =>
    c.json(await listOperatorProducts(c.var.dependencies.database, c.req.valid('query')), 200),
);

productOperatorRouter.openapi(
  createRoute({
    method: 'get',
    path: '/operator/products/{id}',
    summary: 'Get a product in both languages',
    ...requireOperator('shop'),
    request: { params: IdParamsSchema },
    responses: {
      200: defineJsonResponse(OperatorProductSchema, 'The product.'),
      ...problemResponses,
    },
  }),
  async (c) =>
    c.json(await getOperatorProduct(c.var.dependencies.database, c.req.valid('param').id), 200),
);

productOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/products',
    summary: 'Create a product',
    ...requireOperator('shop'),
    request: { body: defineJsonBody(ProductInputSchema) },
    responses: {
      201: defineJsonResponse(OperatorProductSchema, 'The product.'),
      ...problemResponses,
    },
  }),
  async (c) => c.json(await createProduct(c.var.dependencies.database, c.req.valid('json')), 201),
);

productOperatorRouter.openapi(
  createRoute({
    method: 'put',
    path: '/operator/products/{id}',
    summary: 'Replace a product’s texts, price, category and visibility',
    ...requireOperator('shop'),
    request: { params: IdParamsSchema, body: defineJsonBody(ProductUpdateSchema) },
    responses: {
      200: defineJsonResponse(OperatorProductSchema, 'The product.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await updateProduct(c.var.dependencies.database, id, c.req.valid('json')), 200);
  },
);

productOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/products/{id}/stock-adjustments',
    summary: 'Add units to the stock or remove them',
    ...requireOperator('shop'),
    request: {
      params: IdParamsSchema,
      headers: IdempotencyHeadersSchema,
      body: defineJsonBody(StockAdjustmentSchema),
    },
    responses: {
      200: defineJsonResponse(OperatorProductSchema, 'The product.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    const { change } = c.req.valid('json');
    const product = await runIdempotently(c, (transaction) => adjustStock(transaction, id, change));
    return c.json(product, 200);
  },
);

productOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/products/{id}/images',
    summary: 'Append an image to a product’s gallery',
    ...requireOperator('shop'),
    request: {
      params: IdParamsSchema,
      body: {
        description: 'The bytes of a JPEG, PNG or WebP file.',
        content: { 'image/*': { schema: { type: 'string', format: 'binary' } } },
      },
    },
    responses: { 201: defineJsonResponse(IdParamsSchema, 'The image’s id.'), ...problemResponses },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    const renditions = await convertUpload(Buffer.from(await c.req.arrayBuffer()));
    return c.json(await addImage(c.var.dependencies.database, id, renditions), 201);
  },
);

productOperatorRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/operator/product-images/{id}',
    summary: 'Delete a product image',
    ...requireOperator('shop'),
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'Deleted.' }, ...problemResponses },
  }),
  async (c) => {
    await deleteImage(c.var.dependencies.database, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
