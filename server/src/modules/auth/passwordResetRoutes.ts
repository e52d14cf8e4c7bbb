import { createRoute, z } from '@hono/zod-openapi';
import { createRouter } from '../../http/router.ts';
import { findMemberByResetToken, RESET_PAGE_PATH, resetPassword } from './passwordReset.ts';
import { renderResetForm, renderResetOutcome } from './passwordResetPages.ts';
import { NewPasswordSchema } from './schemas.ts';

const pageRoute = {
  path: RESET_PAGE_PATH,
  hide: true,
  responses: { 200: { description: 'An HTML page.' } },
};
const QuerySchema = z.object({ token: z.string().default('') });
const FormSchema = z.object({ password: z.string(), confirmation: z.string() });

export const passwordResetPageRouter = createRouter();

// Opening the link does not use it up, because mail scanners open links too.
passwordResetPageRouter.openapi(
  createRoute({ ...pageRoute, method: 'get', request: { query: QuerySchema } }),
  async (c) => {
    const { database, clock } = c.var.dependencies;
    const member = await findMemberByResetToken(database, c.req.valid('query').token, clock.now());
    return member ? renderResetForm(c, member.email) : renderResetOutcome(c, 'expired');
  },
);

passwordResetPageRouter.openapi(
  createRoute({
    ...pageRoute,
    method: 'post',
    request: {
      query: QuerySchema,
      body: {
        required: true,
        content: { 'application/x-www-form-urlencoded': { schema: FormSchema } },
      },
    },
  }),
  async (c) => {
    const { dependencies } = c.var;
    const { token } = c.req.valid('query');
    const { password, confirmation } = c.req.valid('form');
    const member = await findMemberByResetToken(
      dependencies.database,
      token,
      dependencies.clock.now(),
    );
    if (!member) return renderResetOutcome(c, 'expired');
    if (!NewPasswordSchema.safeParse(password).success) {
      return renderResetForm(c, member.email, 'invalidLength');
    }
    if (password !== confirmation) return renderResetForm(c, member.email, 'mismatch');
    const isReset = await resetPassword(dependencies, member, { token, password });
    return renderResetOutcome(c, isReset ? 'done' : 'expired');
  },
);
