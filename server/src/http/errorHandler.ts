import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { HTTPException } from 'hono/http-exception';
import { isDatabaseUnavailable } from '../database/errors.ts';
import { translate, type Language } from '../i18n/language.ts';
import type { FieldMessages } from '../i18n/validationMessages.ts';
import { renderErrorPage } from '../pages/errorPage.ts';
import { ApiError, commonProblems } from './problems.ts';
import type { AppEnv } from './router.ts';

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validators throw these for a body that they cannot parse.
  if (error instanceof HTTPException && error.status === 400) {
    return new ApiError(commonProblems.malformed_request);
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError(commonProblems.unsupported_media_type);
  }
  if (isDatabaseUnavailable(error)) return new ApiError(commonProblems.service_unavailable);
  return new ApiError(commonProblems.internal_error);
}

export function translateFieldMessages(messages: FieldMessages, language: Language) {
  return Object.entries(messages).map(([field, text]) => ({ field, message: text[language] }));
}

function prefersHtml(c: Context): boolean {
  const supports = ['application/json', 'text/html'];
  return accepts(c, { header: 'Accept', supports, default: 'application/json' }) === 'text/html';
}

/**
 * Answers with an RFC 9457 problem, or with a page when a browser has followed a link.
 * An unexpected error's message goes to the log only.
 */
export function handleError(error: Error, c: Context<AppEnv>) {
  const { dependencies, language, requestId } = c.var;
  const { problem, options } = toApiError(error);
  if (problem.status >= 500 && !(error instanceof ApiError)) {
    dependencies.logger.error({ error, requestId }, 'Request failed');
  }
  if (problem.status === 401) c.header('WWW-Authenticate', 'Bearer');
  if (options.retryAfterSeconds) c.header('Retry-After', String(options.retryAfterSeconds));

  const detail = translate(problem, language, options.parameters);
  if (prefersHtml(c)) return renderErrorPage(c, problem.status, detail);

  const body = {
    ...options.extensions,
    status: problem.status,
    code: problem.code,
    detail,
    errors: options.errors && translateFieldMessages(options.errors, language),
    requestId,
  };
  return c.json(body, problem.status, { 'Content-Type': 'application/problem+json' });
}
