import type { ReactElement } from 'react';

import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';

export function NoteEditorScreen(): ReactElement {
  return (
    <Screen>
      <ScreenTitle title="NoteEditor" />
    </Screen>
  );
}
