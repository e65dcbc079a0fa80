import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/card';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { convertWindSpeed, type CurrentWeather } from '../../core/weather';

interface MeasurementCardProps {
  icon: IconName;
  label: string;
  value: string;
}

function MeasurementCard({ icon, label, value }: MeasurementCardProps): ReactElement {
  return (
    <Card accessible className="flex-1 gap-1 py-3.5 pl-4 pr-2">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={14} color="secondary" />
        <Text variant="caption" color="secondary" className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="numeral">{value}</Text>
    </Card>
  );
}

export function Measurements({ weather }: { weather: CurrentWeather }): ReactElement {
  const { t } = useTranslation('weather');
  const [{ measurementSystem }] = useLocales();
  const { speed, unit } = convertWindSpeed(weather.windMs, measurementSystem);
  return (
    <View className="flex-row gap-3">
      <MeasurementCard
        icon="droplet"
        label={t('humidity')}
        value={`${Math.round(weather.humidity)}%`}
      />
      <MeasurementCard icon="wind" label={t('wind')} value={t(`windSpeed.${unit}`, { speed })} />
    </View>
  );
}
