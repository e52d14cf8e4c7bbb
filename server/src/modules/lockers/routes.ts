import { createRoute } from '@hono/zod-openapi';
import { requireMember } from '../../http/authentication.ts';
import { defineJsonResponse, problemResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { listMemberParcels } from './memberParcels.ts';
import { LockerParcelListSchema } from './schemas.ts';

export const lockersRouter = createRouter();

lockersRouter.openapi(
  createRoute({
    method: 'get',
    path: '/locker-parcels',
    summary: "List the parcels sent to the member's verified e-mail address",
    ...requireMember(),
    responses: {
      200: defineJsonResponse(
        LockerParcelListSchema,
        'Every awaited parcel, then recent ones, up to 100.',
      ),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member, language } = c.var;
    return c.json({ items: await listMemberParcels(dependencies, member, language) }, 200);
  },
);
