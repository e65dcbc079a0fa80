import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { formatTemperature, type City, type CurrentWeather } from '../../core/weather';
import { getCondition, type ConditionGroup } from '../../core/weather-condition';

const conditionIcons: Record<ConditionGroup, IconName> = {
  clear: 'sun',
  cloud: 'cloud',
  fog: 'align-center',
  drizzle: 'cloud-drizzle',
  rain: 'cloud-rain',
  snow: 'cloud-snow',
  thunder: 'cloud-lightning',
};

interface CurrentConditionsProps {
  city: City | null;
  weather: CurrentWeather;
}

export function CurrentConditions({ city, weather }: CurrentConditionsProps): ReactElement {
  const { t } = useTranslation('weather');
  const [{ temperatureUnit }] = useLocales();
  const { name, group } = getCondition(weather.weatherCode);
  const icon = group === 'clear' && !weather.isDay ? 'moon' : conditionIcons[group];

  return (
    <View className="px-1 pb-2">
      <View className="flex-row items-center gap-2">
        {!city && <Icon name="navigation" size={16} />}
        <Text variant="sheetTitle" role="heading" className="shrink">
          {city?.name ?? t('yourLocation')}
        </Text>
      </View>
      <Text variant="largeNumeral" color="active" style={{ fontSize: 96, lineHeight: 108 }}>
        {formatTemperature(weather.temperatureC, temperatureUnit)}
      </Text>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={22} />
        <Text variant="item" className="shrink">
          {t(`conditions.${name}`)}
        </Text>
      </View>
    </View>
  );
}
