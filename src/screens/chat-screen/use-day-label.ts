import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { addLocalDays, formatLocalDate } from '../../core/local-date';
import { useToday } from '../../hooks/use-today';

/** Returns "Today", "Yesterday" or the date of the ISO `timestamp` in the phone's locale. */
export function useDayLabel(timestamp: string): string {
  const { t } = useTranslation('chat');
  const [{ languageTag }] = useLocales();
  const today = useToday();
  const instant = new Date(timestamp);
  const date = formatLocalDate(instant);

  if (date === today) return t('days.today');
  if (date === addLocalDays(today, -1)) return t('days.yesterday');
  return instant.toLocaleDateString(languageTag, { dateStyle: 'medium' });
}
