import { i18n } from '@/lib/i18n/i18n';

import type { Schemas } from './types';

/** The server refused a request. `message` is its translated `detail`. */
export class ApiError extends Error {
  readonly code: string | undefined;
  readonly fieldErrors: NonNullable<Schemas['Problem']['errors']>;

  /** `problem` is missing when a proxy answered in place of the server. */
  constructor(
    readonly status: number,
    readonly problem?: Schemas['Problem'],
  ) {
    super(problem?.detail ?? i18n.t('common.serverError'));
    this.code = problem?.code;
    this.fieldErrors = problem?.errors ?? [];
  }
}

/** A request timed out or never reached the server. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** For a request by id. A 400 means that the id, which a link supplied, is malformed. */
export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && [400, 404].includes(error.status);
}

/** The cause of a failure in the user's language. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  return i18n.t(error instanceof NetworkError ? 'common.networkError' : 'common.unexpectedError');
}
