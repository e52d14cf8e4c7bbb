import { createRoute } from '@hono/zod-openapi';
import { requireMember } from '../../http/authentication.ts';
import { jsonResponse, problemResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { toUser } from './profile.ts';
import { UserSchema } from './schemas.ts';

export const profileRouter = createRouter();

profileRouter.openapi(
  createRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in member',
    ...requireMember(),
    responses: { 200: jsonResponse(UserSchema, 'The member.'), ...problemResponses },
  }),
  (c) => c.json(toUser(c.var.member), 200),
);
