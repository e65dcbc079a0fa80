import type { ReactElement } from 'react';

import { TransportAction } from './playback/transport-action';

export function SaveMixButton({ disabled }: { disabled: boolean }): ReactElement {
  return (
    <TransportAction icon="bookmark" label="Save mix" disabled={disabled} onPress={() => {}} />
  );
}
