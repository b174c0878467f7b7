import { hasOtherVersions } from '@cleatbook/domain/sync/long-text';
import type { Stamps } from '@cleatbook/domain/sync/stamps';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';

/** Says in a list that a record's form has a second text waiting, which nobody would otherwise look for. */
export function OtherVersionMark({ record, isShown }: { record?: { stamps?: Stamps }; isShown?: boolean }): ReactNode {
  if (!isShown && !(record && hasOtherVersions(record))) return null;
  return (
    <View style={layout.inline}>
      <Icon glyph={Copy} size={14} />
      <Text variant="detail" style={layout.shrink}>
        Has another version
      </Text>
    </View>
  );
}
