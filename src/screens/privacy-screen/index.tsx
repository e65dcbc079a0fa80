import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '../../components/icon';
import { NavigationBar } from '../../components/navigation-bar';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { DataSection } from './data-section';
import { DisclosureSection } from './disclosure-section';

const onPhoneTopics = [
  { name: 'writing', icon: 'edit-3' },
  { name: 'library', icon: 'heart' },
  { name: 'reminders', icon: 'bell' },
] as const;

const sentTopics = [
  { name: 'chat', icon: 'message-circle' },
  { name: 'weather', icon: 'cloud' },
  { name: 'quote', icon: 'sun' },
  { name: 'account', icon: 'user' },
  { name: 'requests', icon: 'server' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('privacy');

  return (
    <Screen>
      <NavigationBar title={t('title')} />
      <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="px-5 pb-8">
        <View className="items-center gap-2 pb-1 pt-2">
          <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-raised">
            <Icon name="shield" size={26} />
          </View>
          <Text variant="sheetTitle" role="heading" className="text-center">
            {t('intro.title')}
          </Text>
          <Text variant="detail" color="secondary" className="max-w-[320px] text-center">
            {t('intro.message')}
          </Text>
        </View>
        <DataSection />
        <DisclosureSection
          title={t('sections.onPhone')}
          disclosures={onPhoneTopics.map(({ name, icon }) => ({
            icon,
            title: t(`onPhone.${name}.title`),
            text: t(`onPhone.${name}.text`),
          }))}
          footer={t('onPhone.footer')}
        />
        <DisclosureSection
          title={t('sections.sent')}
          disclosures={sentTopics.map(({ name, icon }) => ({
            icon,
            title: t(`sent.${name}.title`),
            text: t(`sent.${name}.text`),
          }))}
          footer={t('sent.footer')}
        />
      </ScrollView>
    </Screen>
  );
}
