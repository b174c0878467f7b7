import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { feel } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { Row } from './row';
import { color, layout, radius } from '@/theme/tokens';

interface Props {
  title: string;
  detail?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isCard?: boolean;
}

/** A row that is a switch all over, so that a thumb cannot miss it. */
export function Toggle({ isOn, onChange, ...row }: Props): ReactNode {
  const flip = (): void => {
    feel('selection');
    onChange(!isOn);
  };
  const track = (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]}>
        {isOn && <Icon glyph={Check} size={14} tone="green" />}
      </View>
    </View>
  );
  return (
    <Press role="switch" label={row.title} aria-checked={isOn} onPress={flip}>
      <Row {...row} end={track} />
    </Press>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: color.divider },
  on: { alignItems: 'flex-end', backgroundColor: color.green },
  thumb: { ...layout.center, width: 24, height: 24, borderRadius: radius.round, backgroundColor: color.muted },
  thumbOn: { backgroundColor: color.page },
});
