import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBodyPadding } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { Notice } from '@/components/page/notice';
import { Row } from '@/components/page/row';
import { Text } from '@/components/text';
import { color, layout, space } from '@/theme/tokens';

interface Props {
  /** Why this phone was signed out. */
  notice: string | undefined;
  onCreate(): void;
  onJoin(): void;
  onRecover(): void;
}

export function WelcomeScreen({ notice, onCreate, onJoin, onRecover }: Props): ReactNode {
  const { paddingHorizontal, paddingBottom } = useBodyPadding(false);
  return (
    <View style={[layout.fill, { paddingTop: useSafeAreaInsets().top, paddingBottom: paddingBottom - space.card }]}>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.pitch, { paddingHorizontal }]}>
        {notice !== undefined && <Notice text={notice} />}
        <View style={styles.brand}>
          <Text role="heading" variant="brand">
            Cleatbook
          </Text>
        </View>
        <Text variant="lead" tone="muted">
          Your player’s skills, schedule and games in one place.
        </Text>
        <View style={styles.promises}>
          <Row
            isCard
            icon={Lock}
            title="Your family’s own cloud space"
            detail="Names, notes and clips live there and on your phones. Only people you invite can join."
          />
          <Row isCard icon={WifiOff} title="Works at the field" detail="Changes sync when signal returns." />
          <Row isCard icon={EyeOff} title="No ads, no tracking" detail="And no password to remember." />
        </View>
      </ScrollView>
      <View style={[styles.actions, { paddingHorizontal }]}>
        <Button kind="main" shape="large" title="Create Family" onPress={onCreate} />
        <Button shape="large" title="Join Family" onPress={onJoin} />
        <Button kind="quiet" shape="pill" title="Lost your phone?" onPress={onRecover} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: space.inset, paddingVertical: space.section },
  brand: { borderLeftWidth: 4, borderLeftColor: color.green, paddingLeft: space.inset },
  promises: { gap: space.card, marginTop: space.inset },
  actions: { gap: space.card, paddingTop: space.card },
});
