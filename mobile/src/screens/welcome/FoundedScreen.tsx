import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollBody } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';

interface Props {
  code: string;
  onShare(): void;
  onContinue(): void;
}

export function FoundedScreen({ code, onShare, onContinue }: Props): ReactNode {
  return (
    <Page title="You’re All Set">
      <ScrollBody action={{ title: 'Continue', onPress: onContinue }}>
        <Card style={styles.panel}>
          <Text variant="detail" tone="muted" centered>
            Invite code for an athlete
          </Text>
          <Text testID="invite-code" selectable variant="title" centered style={styles.code}>
            {code}
          </Text>
          <Text tone="muted" centered>
            On their phone, they tap Join Family and enter it. It works once, for an hour.
          </Text>
          <Button icon={Share} title="Share Code" onPress={onShare} />
        </Card>
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.card, padding: space.section, borderRadius: radius.panel },
  code: { letterSpacing: 6 },
});
