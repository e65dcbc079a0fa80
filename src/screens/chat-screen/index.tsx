import type { ReactElement } from 'react';

import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';

export function ChatScreen(): ReactElement {
  return (
    <Screen>
      <ScreenTitle title="Chat" />
    </Screen>
  );
}
