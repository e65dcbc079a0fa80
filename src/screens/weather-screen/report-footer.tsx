import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { formatLocalDate } from '../../core/local-date';
import { useClockFormat } from '../../hooks/use-clock-format';
import { useDayFormat } from '../../hooks/use-day-format';
import { useToday } from '../../hooks/use-today';

interface ReportFooterProps {
  fetchedAt: string;
  isRefreshing: boolean;
  onRefresh(): void;
}

/** Its button is the equivalent of pull-to-refresh for screen readers and switch control. */
export function ReportFooter({
  fetchedAt,
  isRefreshing,
  onRefresh,
}: ReportFooterProps): ReactElement {
  const { t } = useTranslation('weather');
  const formatDay = useDayFormat();
  const formatClockTime = useClockFormat();
  const today = useToday();
  const instant = new Date(fetchedAt);
  const time = formatClockTime(instant);
  const date = formatLocalDate(instant);

  return (
    <View className="flex-row items-center pl-1 pr-3">
      <View className="flex-1">
        <Text variant="captionStrong">
          {date === today
            ? t('lastUpdated', { time })
            : t('lastUpdatedOnDay', { day: formatDay(date), time })}
        </Text>
        <Text variant="caption" color="secondary">
          {t('credit')}
        </Text>
      </View>
      <IconButton
        icon="refresh-cw"
        variant="subtle"
        label={t('refresh')}
        disabled={isRefreshing}
        onPress={onRefresh}
      />
    </View>
  );
}
