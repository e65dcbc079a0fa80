import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useOpenHelpline } from './use-open-helpline';

/** Shown wherever a message gets no reply, since that message may be about a crisis. */
export function HelplineLink(): ReactElement {
  const { t } = useTranslation('chat');
  const openHelpline = useOpenHelpline();
  return (
    <Touchable
      role="link"
      label={t('helplineLink')}
      onPress={openHelpline}
      className="-my-1 min-h-11 justify-center"
    >
      <Text variant="caption" color="secondary" className="text-center underline">
        {t('helplineLink')}
      </Text>
    </Touchable>
  );
}
