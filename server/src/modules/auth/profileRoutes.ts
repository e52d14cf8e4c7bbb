import { createRoute } from '@hono/zod-openapi';
import { requireMember } from '../../http/authentication.ts';
import { defineJsonBody, defineJsonResponse, problemResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { deleteAccount, getDeletionWarnings } from './accountDeletion.ts';
import { changePassword } from './credentials.ts';
import { toUser, updateProfile } from './profile.ts';
import {
  AccountDeletionSchema,
  DeletionWarningsSchema,
  PasswordChangeSchema,
  ProfileUpdateSchema,
  UserSchema,
} from './schemas.ts';

export const profileRouter = createRouter();

profileRouter.openapi(
  createRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in member',
    ...requireMember(),
    responses: { 200: defineJsonResponse(UserSchema, 'The member.'), ...problemResponses },
  }),
  (c) => c.json(toUser(c.var.member), 200),
);

profileRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/me',
    summary: 'Change the member’s name, phone, language or theme',
    ...requireMember(),
    request: { body: defineJsonBody(ProfileUpdateSchema) },
    responses: { 200: defineJsonResponse(UserSchema, 'The updated member.'), ...problemResponses },
  }),
  async (c) =>
    c.json(await updateProfile(c.var.dependencies, c.var.member, c.req.valid('json')), 200),
);

profileRouter.openapi(
  createRoute({
    method: 'put',
    path: '/me/password',
    summary: 'Change the password and sign out every other phone',
    ...requireMember(),
    request: { body: defineJsonBody(PasswordChangeSchema) },
    responses: { 204: { description: 'The password is changed.' }, ...problemResponses },
  }),
  async (c) => {
    await changePassword(c.var.dependencies, c.var, c.req.valid('json'));
    return c.body(null, 204);
  },
);

profileRouter.openapi(
  createRoute({
    method: 'get',
    path: '/me/deletion-warnings',
    summary: 'Count what is still open for the member',
    ...requireMember(),
    responses: {
      200: defineJsonResponse(DeletionWarningsSchema, 'The counts.'),
      ...problemResponses,
    },
  }),
  async (c) => c.json(await getDeletionWarnings(c.var.dependencies, c.var.member), 200),
);

profileRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account',
    ...requireMember(),
    request: { body: defineJsonBody(AccountDeletionSchema) },
    responses: { 204: { description: 'The account is deleted.' }, ...problemResponses },
  }),
  async (c) => {
    await deleteAccount(c.var.dependencies, c.var.member, c.req.valid('json').password);
    return c.body(null, 204);
  },
);
