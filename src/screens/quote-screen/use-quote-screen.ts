import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Quote } from '../../core/quote';
import { useApplication, useStoreState } from '../../hooks/use-application';
import { useToday } from '../../hooks/use-today';

interface QuoteScreenModel {
  date: string;
  isToday: boolean;
  isLoading: boolean;
  /** The quote of `date`; after a failure, the last one seen, if any. */
  quote: Quote | null;
  failure: 'offline' | 'loadFailed' | null;
  retry(): void;
  share(): void;
}

/** `requestedDate` is the date of a tapped push, which may be from an earlier day. */
export function useQuoteScreen(requestedDate?: string): QuoteScreenModel {
  const { t } = useTranslation('quote');
  const { services, stores } = useApplication();
  const isOnline = useStoreState('device', (state) => state.isOnline);
  const lastQuote = useStoreState('quote', (state) => state.lastQuote);
  const today = useToday();
  const date = requestedDate ?? today;
  const storedQuote = lastQuote?.date === date ? lastQuote : undefined;

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['quote', date],
    queryFn: ({ signal }) => stores.quote.load(date, signal),
    enabled: !storedQuote,
    staleTime: Infinity,
  });
  const requestedQuote = storedQuote ?? data;
  const hasFailed = !requestedQuote && isError && !isFetching;
  const quote = requestedQuote ?? (hasFailed ? lastQuote : null);
  const failureCause = isOnline ? 'loadFailed' : 'offline';

  return {
    date,
    isToday: date === today,
    isLoading: !requestedQuote && !hasFailed,
    quote,
    failure: hasFailed ? failureCause : null,
    retry: () => void refetch(),
    share() {
      if (!quote) return;
      const source = quote.author ?? t('appName');
      services.shareText(t('shareText', { text: quote.text, source })).catch(console.warn);
    },
  };
}
