import type { ReactElement } from 'react';

import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';

export function MoreScreen(): ReactElement {
  return (
    <Screen>
      <ScreenTitle title="More" />
    </Screen>
  );
}
