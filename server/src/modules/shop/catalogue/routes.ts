import { createRoute, z } from '@hono/zod-openapi';
import { IdParamsSchema, defineJsonResponse, problemResponses } from '../../../http/openApi.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { createRouter } from '../../../http/router.ts';
import { listCategories } from './categories.ts';
import { getImage } from './images.ts';
import { getProduct, listProducts, listRelatedProducts } from './products.ts';
import { CategorySchema, ImageParamsSchema, ProductQuerySchema, ProductSchema } from './schemas.ts';

export const catalogueRouter = createRouter();

catalogueRouter.openapi(
  createRoute({
    method: 'get',
    path: '/categories',
    summary: 'List the shop’s categories',
    responses: {
      200: defineJsonResponse(z.object({ items: z.array(CategorySchema) }), 'In display order.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const rows = await listCategories(c.var.dependencies.database);
    const items = rows.map(({ id, parentId, name }) => ({
      id,
      parentId,
      name: name[c.var.language],
    }));
    return c.json({ items }, 200);
  },
);

catalogueRouter.openapi(
  createRoute({
    method: 'get',
    path: '/products',
    summary: 'Browse and search products',
    request: { query: ProductQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(ProductSchema), 'One page.'),
      ...problemResponses,
    },
  }),
  async (c) =>
    c.json(await listProducts(c.var.dependencies, c.req.valid('query'), c.var.language), 200),
);

catalogueRouter.openapi(
  createRoute({
    method: 'get',
    path: '/products/{id}',
    summary: 'Get a product',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(ProductSchema, 'The product.'), ...problemResponses },
  }),
  async (c) =>
    c.json(await getProduct(c.var.dependencies, c.req.valid('param').id, c.var.language), 200),
);

catalogueRouter.openapi(
  createRoute({
    method: 'get',
    path: '/products/{id}/related',
    summary: 'List other products in stock from a product’s top-level category',
    request: { params: IdParamsSchema },
    responses: {
      200: defineJsonResponse(z.object({ items: z.array(ProductSchema) }), 'Newest first.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, language } = c.var;
    const items = await listRelatedProducts(dependencies, c.req.valid('param').id, language);
    return c.json({ items }, 200);
  },
);

catalogueRouter.openapi(
  createRoute({
    method: 'get',
    path: '/product-images/{id}/{size}',
    summary: 'Get a product image',
    request: { params: ImageParamsSchema },
    responses: {
      200: {
        description: 'The image. Its content never changes.',
        content: { 'image/webp': { schema: { type: 'string', format: 'binary' } } },
      },
      ...problemResponses,
    },
  }),
  async (c) => {
    const { id, size } = c.req.valid('param');
    return c.body(await getImage(c.var.dependencies.database, id, size), 200, {
      'Content-Type': 'image/webp',
      'Cache-Control': 'public, max-age=31536000, immutable',
    });
  },
);
