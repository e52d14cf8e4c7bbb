import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { LocalizedText, TextParameters } from '../i18n/language.ts';
import type { FieldMessages } from '../i18n/validationMessages.ts';

interface ProblemDefinition extends LocalizedText {
  status: ContentfulStatusCode;
}

export interface Problem extends ProblemDefinition {
  code: string;
}

interface ApiErrorOptions {
  /** Values for the `{name}` placeholders of the problem's text. */
  parameters?: TextParameters;
  errors?: FieldMessages;
  /** Additional members of the response body, such as a changed price. */
  extensions?: Record<string, unknown>;
  retryAfterSeconds?: number;
}

/** Declares a module's errors. Each key is the `code` that clients match on. */
export function defineProblems<Code extends string>(definitions: Record<Code, ProblemDefinition>) {
  const entries = Object.entries<ProblemDefinition>(definitions);
  return Object.fromEntries(
    entries.map(([code, definition]) => [code, { code, ...definition }]),
  ) as Record<Code, Problem>;
}

/** An expected failure, which the client receives as translated `application/problem+json`. */
export class ApiError extends Error {
  constructor(
    readonly problem: Problem,
    readonly options: ApiErrorOptions = {},
  ) {
    super(problem.code);
  }
}

export function createValidationError(errors: FieldMessages): ApiError {
  return new ApiError(commonProblems.validation_failed, { errors });
}

export const commonProblems = defineProblems({
  validation_failed: {
    status: 400,
    en: 'Some details are missing or incorrect.',
    tr: 'Bazı bilgiler eksik veya hatalı.',
  },
  malformed_request: {
    status: 400,
    en: 'The request couldn’t be read.',
    tr: 'İstek okunamadı.',
  },
  unauthenticated: {
    status: 401,
    en: 'Please sign in to continue.',
    tr: 'Devam etmek için lütfen giriş yapın.',
  },
  forbidden: {
    status: 403,
    en: 'You don’t have permission to do this.',
    tr: 'Bu işlem için yetkiniz yok.',
  },
  not_found: {
    status: 404,
    en: 'We couldn’t find what you were looking for.',
    tr: 'Aradığınızı bulamadık.',
  },
  conflict: {
    status: 409,
    en: 'This has changed in the meantime. Refresh and try again.',
    tr: 'Bu bilgiler az önce değişti. Yenileyip tekrar deneyin.',
  },
  body_too_large: {
    status: 413,
    en: 'The request is larger than {maxBytes} bytes.',
    tr: 'İstek {maxBytes} bayt sınırını aşıyor.',
  },
  unsupported_media_type: {
    status: 415,
    en: 'This content type is not supported.',
    tr: 'Bu içerik türü desteklenmiyor.',
  },
  rate_limited: {
    status: 429,
    en: 'Too many attempts. Please try again later.',
    tr: 'Çok fazla deneme yaptınız. Lütfen daha sonra tekrar deneyin.',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    tr: 'Beklenmeyen bir sorun oluştu. Lütfen tekrar deneyin.',
  },
  service_unavailable: {
    status: 503,
    en: 'The service is unavailable right now. Please try again shortly.',
    tr: 'Şu anda hizmet veremiyoruz. Lütfen birazdan tekrar deneyin.',
  },
});
