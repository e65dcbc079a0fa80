import type { ReactElement } from 'react';

import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';

export function FavoritesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenTitle title="Favorites" />
    </Screen>
  );
}
