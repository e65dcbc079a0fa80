import * as v from 'valibot';

const errorBodySchema = v.object({ code: v.string(), message: v.string() });

/**
 * A failed API call. `code` is the server's error code, "unreachable" when no response arrived,
 * or "invalid_response" when the response was not the API's.
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function parseErrorResponse(status: number, body: unknown): ApiError {
  const result = v.safeParse(errorBodySchema, body);
  return result.success
    ? new ApiError(result.output.code, status, result.output.message)
    : new ApiError('invalid_response', status, `Status ${status} had no API error body.`);
}

export function getApiErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}
