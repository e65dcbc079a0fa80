import * as v from 'valibot';

import type { ApiClient, ApiSchemas } from './api-client';

export const CHAT_USAGE_QUERY_KEY = 'chatUsage';

const usageSchema = v.object({ remainingMessages: v.nullable(v.number()), dailyLimit: v.number() });

export function fetchChatUsage(api: ApiClient): Promise<ApiSchemas['ChatUsage']> {
  return api.request(usageSchema, { url: '/chat/usage' });
}
