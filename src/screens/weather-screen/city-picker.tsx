import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { Banner } from '../../components/banner';
import { Row } from '../../components/row';
import { RowGroup } from '../../components/row-group';
import { SearchField } from '../../components/search-field';
import type { City } from '../../core/weather';
import { useApplication } from '../../hooks/use-application';
import type { LocationFailure } from '../../stores/weather/weather-store';
import { CityResults } from './city-results';
import { useCitySearch } from './use-city-search';

interface CityPickerProps {
  autoFocus?: boolean;
  locationFailure?: LocationFailure;
  onSelected?(): void;
}

/** Searches for a city. Until a name is typed, it offers the phone's location. */
export function CityPicker({
  autoFocus,
  locationFailure,
  onSelected,
}: CityPickerProps): ReactElement {
  const { t } = useTranslation('weather');
  const { services, stores } = useApplication();
  const [text, setText] = useState('');
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const query = text.trim();
  const search = useCitySearch(query);
  const failure = isPermissionDenied ? 'location_denied' : locationFailure;
  const settingsAction = {
    label: t('location.openSettings'),
    onPress: () => void services.openSystemSettings(),
  };

  function selectCity(city: City): void {
    Keyboard.dismiss();
    void stores.weather.selectCity(city);
    onSelected?.();
  }

  async function selectDeviceLocation(): Promise<void> {
    Keyboard.dismiss();
    const isGranted = await stores.weather.selectDeviceLocation();
    setIsPermissionDenied(!isGranted);
    if (isGranted) onSelected?.();
  }

  return (
    <>
      <View className="px-5 pb-3">
        <SearchField
          label={t('search.label')}
          value={text}
          onChangeText={setText}
          autoFocus={autoFocus}
        />
      </View>
      <ScrollView
        tabIndex={0}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-5 pb-5"
      >
        <CityResults query={query} search={search} onSelect={selectCity} />
        {query === '' && failure && (
          <Banner
            icon="map-pin"
            message={t(`location.${failure}`)}
            action={failure === 'location_denied' ? settingsAction : undefined}
          />
        )}
        {query === '' && !isPermissionDenied && (
          <RowGroup>
            <Row icon="navigation" title={t('location.use')} onPress={selectDeviceLocation} />
          </RowGroup>
        )}
      </ScrollView>
    </>
  );
}
