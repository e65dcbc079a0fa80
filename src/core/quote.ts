import * as v from 'valibot';

import { localDateSchema, localTimeSchema } from './local-date';

export const quoteSchema = v.object({
  date: localDateSchema,
  text: v.pipe(v.string(), v.nonEmpty()),
  author: v.nullable(v.string()),
});

export const quoteSettingsSchema = v.object({ enabled: v.boolean(), time: localTimeSchema });

export type Quote = v.InferOutput<typeof quoteSchema>;
export type QuoteSettings = v.InferOutput<typeof quoteSettingsSchema>;

export const DEFAULT_QUOTE_SETTINGS: QuoteSettings = { enabled: false, time: '08:00' };
