import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStores, useStoreState } from '../../hooks/use-application';
import { Row } from '../row';
import { RowGroup } from '../row-group';
import { Text } from '../text';
import { Toggle } from '../toggle';

export function PlayAlongsideSetting(): ReactElement {
  const { t } = useTranslation('mixer');
  const { setAllowsOtherAudio } = useStores().playbackSettings;
  const isOn = useStoreState('playbackSettings', (state) => state.allowsOtherAudio);
  const label = t('playAlongside');
  return (
    <View className="gap-2">
      <RowGroup>
        <Row
          title={label}
          accessory={<Toggle label={label} isOn={isOn} onChange={setAllowsOtherAudio} />}
        />
      </RowGroup>
      <Text variant="caption" color="secondary" className="px-1">
        {t('playAlongsideHint')}
      </Text>
    </View>
  );
}
