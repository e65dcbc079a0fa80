import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { addLocalDays } from '../../core/local-date';
import { WATER_HISTORY_DAY_COUNT, type WaterLog } from '../../core/water';
import { useLocalDateFormat } from '../../hooks/use-local-date-format';

interface WeekChartProps {
  log: WaterLog;
  goal: number;
  today: string;
}

/** One bar a day, full at the goal, ending with today. */
export function WeekChart({ log, goal, today }: WeekChartProps): ReactElement {
  const { t } = useTranslation('water');
  const formatInitial = useLocalDateFormat('narrowWeekday');
  const formatName = useLocalDateFormat('longWeekday');
  const dates = Array.from({ length: WATER_HISTORY_DAY_COUNT }, (_, index) =>
    addLocalDays(today, index + 1 - WATER_HISTORY_DAY_COUNT),
  );

  return (
    <Card className="flex-row px-2 py-3.5">
      {dates.map((date) => {
        const glassCount = log[date] ?? 0;
        const color = date === today ? 'active' : 'secondary';
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatName(date)}, ${t('glasses', { count: glassCount })}`}
            className="flex-1 items-center gap-2"
          >
            <Text variant="caption" color={color} tabular>
              {glassCount}
            </Text>
            <View className="h-16 w-3 justify-end overflow-hidden rounded-full bg-outline">
              <View
                className={`rounded-full ${glassCount >= goal ? 'bg-water' : 'bg-water/50'}`}
                style={{ height: `${Math.min(1, glassCount / goal) * 100}%` }}
              />
            </View>
            <Text variant="captionStrong" color={color}>
              {formatInitial(date)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
