import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.ts';
import type { Language } from '../i18n/language.ts';
import { describeIssues, validationMessages } from '../i18n/validationMessages.ts';
import { findUnstorableText } from '../values/text.ts';
import { createValidationError } from './problems.ts';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: {
    dependencies: Dependencies;
    language: Language;
    requestId: string;
    /** The key of the limits per address: an IPv4 address or an IPv6 /64 prefix. */
    clientIp: string;
    maxBodyBytes?: number;
  };
}

export type Router = OpenAPIHono<AppEnv>;

/** A router that refuses invalid parameters and bodies with a message for each field. */
export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook(result) {
      if (!result.success) throw createValidationError(describeIssues(result.error.issues));
      const path = findUnstorableText(result.data);
      if (path) {
        throw createValidationError({ [path.join('.')]: validationMessages.invalidCharacters });
      }
    },
  });
}
