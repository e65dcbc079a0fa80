import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '../../components/skeleton';
import { Text } from '../../components/text';
import type { Quote } from '../../core/quote';
import { useLocalDateFormat } from '../../hooks/use-local-date-format';

interface QuoteTextProps {
  date: string;
  quote: Quote | null;
  isLoading: boolean;
}

export function QuoteText({ date, quote, isLoading }: QuoteTextProps): ReactElement {
  const { t } = useTranslation(['quote', 'common']);
  const formatDate = useLocalDateFormat('longDate');
  return (
    <View className="gap-3 px-2 pb-5">
      <Text variant="overline">{formatDate(quote?.date ?? date)}</Text>
      {isLoading ? (
        <View
          accessible
          role="progressbar"
          aria-label={t('common:loading')}
          className="gap-3 py-1.5"
        >
          <Skeleton className="h-6 w-full rounded-full" />
          <Skeleton className="h-6 w-11/12 rounded-full" />
          <Skeleton className="h-6 w-1/2 rounded-full" />
        </View>
      ) : (
        <Text variant="sectionTitle" style={{ lineHeight: 36 }}>
          {quote?.text ?? t('unavailable')}
        </Text>
      )}
      {quote?.author && <Text variant="detail">{quote.author}</Text>}
    </View>
  );
}
