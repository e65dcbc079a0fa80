import type { ReactElement } from 'react';

import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <ScreenTitle title="Privacy" />
    </Screen>
  );
}
