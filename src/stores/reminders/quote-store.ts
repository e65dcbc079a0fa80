import { createStore } from 'zustand/vanilla';

import {
  DEFAULT_QUOTE_SETTINGS,
  quoteSchema,
  quoteSettingsSchema,
  type Quote,
  type QuoteSettings,
} from '../../core/quote';
import { fetchQuote } from '../../services/api/quote-api';
import { readPreference, writePreference } from '../../services/database/queries/preferences';
import type { ReadonlyStore, StoreContext } from '../store-context';
import type { NotificationPermissionStore } from './notification-permission-store';
import { createTaskQueue } from './task-queue';

const SETTINGS_KEY = 'quoteSettings';
const LAST_QUOTE_KEY = 'lastQuote';

interface QuoteState {
  settings: QuoteSettings;
  /** The last quote that was fetched or pushed, for when the API cannot be reached. */
  lastQuote: Quote | null;
}

export interface QuoteStore extends ReadonlyStore<QuoteState> {
  updateSettings(changes: Partial<QuoteSettings>): Promise<void>;
  /** Fetches and remembers the quote of `date`. Rejects with ApiError. */
  load(date: string, signal: AbortSignal): Promise<Quote>;
  remember(quote: Quote): void;
}

export async function createQuoteStore(
  context: StoreContext,
  permission: NotificationPermissionStore,
): Promise<QuoteStore> {
  const { api, database, trySave } = context;
  const enqueue = createTaskQueue(context);
  const storedSettings = await readPreference(database, SETTINGS_KEY, quoteSettingsSchema);
  const lastQuote = await readPreference(database, LAST_QUOTE_KEY, quoteSchema);
  const store = createStore<QuoteState>(() => ({
    settings: storedSettings ?? DEFAULT_QUOTE_SETTINGS,
    lastQuote,
  }));

  function remember(quote: Quote): void {
    store.setState({ lastQuote: quote });
    // The copy is optional: after a failed write, the next launch fetches again.
    enqueue(() => writePreference(database, LAST_QUOTE_KEY, quote)).catch(() => {});
  }

  return {
    ...store,
    remember,
    updateSettings: (changes) =>
      enqueue(async () => {
        const settings = { ...store.getState().settings, ...changes };
        if (!(await trySave(writePreference(database, SETTINGS_KEY, settings)))) return;
        store.setState({ settings });
        if (changes.enabled) void permission.request();
      }),
    async load(date, signal) {
      const quote = await fetchQuote(api, date, signal);
      remember(quote);
      return quote;
    },
  };
}
