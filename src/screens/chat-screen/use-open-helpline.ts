import { useTranslation } from 'react-i18next';

import { useApplication } from '../../hooks/use-application';

/** A directory of crisis lines by country. */
const HELPLINE_URL = 'https://findahelpline.com';

export function useOpenHelpline(): () => void {
  const { t } = useTranslation('chat');
  const { services, toast } = useApplication();
  return () =>
    void services
      .openWebPage(HELPLINE_URL)
      .catch(() => toast.show({ message: t('helplineFallback') }));
}
