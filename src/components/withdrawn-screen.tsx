import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../hooks/use-app-navigation';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

/** Replaces the full-screen view of a sound or a scene that has left the catalog. */
export function WithdrawnScreen({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen hasBottomInset>
      <EmptyState
        icon="slash"
        title={t('unavailable')}
        message={message}
        action={{ label: t('close'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
