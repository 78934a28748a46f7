import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, type IconName, ListRow } from '../common';

interface CountRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  count: number;
}

export function CountRow({ count, ...content }: CountRowProps): ReactNode {
  const countText = useFormatter().formatNumber(count);
  return (
    <View
      accessible
      aria-label={`${content.title}: ${countText}`}
      accessibilityHint={content.detail}
    >
      <ListRow
        {...content}
        accessory={
          <AppText variant="bodyStrong" isTabular>
            {countText}
          </AppText>
        }
      />
    </View>
  );
}
