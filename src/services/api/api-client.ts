import { create as createAxios, type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

import { ApiError, parseErrorResponse } from './api-error';
import type { components, paths } from './generated-types';

/** The server gives up on an upstream after 10 s; this leaves time for its answer to arrive. */
const REQUEST_TIMEOUT_MS = 12_000;

export type ApiSchemas = components['schemas'];
type ApiRequest = AxiosRequestConfig & { url: keyof paths };

export interface ApiClient {
  /** Resolves to the response body, validated by `responseSchema`. Rejects with ApiError. */
  request<Body>(responseSchema: v.GenericSchema<unknown, Body>, config: ApiRequest): Promise<Body>;
}

export function createApiClient(
  apiUrl: string,
  getHeaders: () => Record<string, string>,
): ApiClient {
  const http = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  return {
    async request(responseSchema, config) {
      const { status, data } = await http
        .request({ ...config, headers: getHeaders() })
        .catch((error: Error) => {
          throw new ApiError('unreachable', null, `${config.url}: ${error.message}`);
        });
      if (status >= 300) throw parseErrorResponse(status, data);

      const result = v.safeParse(responseSchema, data);
      if (!result.success) {
        throw new ApiError(
          'invalid_response',
          status,
          `${config.url}: ${result.issues[0].message}`,
        );
      }
      return result.output;
    },
  };
}
