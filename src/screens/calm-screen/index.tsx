import type { ReactElement } from 'react';

import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';

export function CalmScreen(): ReactElement {
  return (
    <Screen>
      <ScreenTitle title="Calm" />
    </Screen>
  );
}
