import type { ReactElement } from 'react';

import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';

export function PaywallScreen(): ReactElement {
  return (
    <Screen>
      <ScreenTitle title="Paywall" />
    </Screen>
  );
}
