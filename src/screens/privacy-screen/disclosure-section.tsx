import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/icon';
import { RowGroup } from '../../components/row-group';
import { SectionHeading } from '../../components/section-heading';
import { Text } from '../../components/text';

interface DisclosureSectionProps {
  title: string;
  disclosures: { icon: IconName; title: string; text: string }[];
  footer: string;
}

export function DisclosureSection({
  title,
  disclosures,
  footer,
}: DisclosureSectionProps): ReactElement {
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {disclosures.map((disclosure) => (
          <View key={disclosure.title} accessible className="flex-row gap-3 p-3.5">
            <View className="h-8 w-8 items-center justify-center rounded-thumbnail bg-raised">
              <Icon name={disclosure.icon} size={16} />
            </View>
            <View className="flex-1 gap-0.5 pt-1">
              <Text variant="item">{disclosure.title}</Text>
              <Text variant="detail" color="secondary">
                {disclosure.text}
              </Text>
            </View>
          </View>
        ))}
      </RowGroup>
      <Text variant="caption" color="secondary" className="px-1 pt-2.5">
        {footer}
      </Text>
    </>
  );
}
