import { quoteSchema } from '../../core/quote';
import type { ApiClient, ApiSchemas } from './api-client';

export function fetchQuote(
  api: ApiClient,
  date: string,
  signal: AbortSignal,
): Promise<ApiSchemas['Quote']> {
  return api.request(quoteSchema, { url: '/quote', params: { date }, signal });
}
