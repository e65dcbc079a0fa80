import type { ReactElement } from 'react';

import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';

export function WeatherScreen(): ReactElement {
  return (
    <Screen>
      <ScreenTitle title="Weather" />
    </Screen>
  );
}
