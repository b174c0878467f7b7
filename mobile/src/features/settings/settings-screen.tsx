import { pluralize } from '@cleatbook/domain/words';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { Toggle } from '@/components/page/toggle';

interface Props {
  isParent: boolean;
  /** How many changes the server refused. */
  rejected: number;
  hasLock: boolean;
  isExporting: boolean;
  isLeaving: boolean;
  version: string;
  onBack(): void;
  onRejected(): void;
  onLock(isOn: boolean): void;
  onRecoveryKey(): void;
  onExport(): void;
  onRestore(): void;
  onPrivacy(): void;
  onLeave(): void;
  onDelete(): void;
  /** The sections for the family, invites, reminders and sync. */
  children: ReactNode;
}

export function SettingsScreen({
  isParent,
  rejected,
  hasLock,
  isExporting,
  isLeaving,
  version,
  children,
  ...on
}: Props): ReactNode {
  return (
    <Page title="Settings" onBack={on.onBack}>
      <ScrollBody>
        {rejected > 0 && (
          <Notice
            isError
            text={`${pluralize(rejected, 'change')} could not sync.`}
            action={{ title: 'Review', onPress: on.onRejected }}
          />
        )}
        {children}
        <Section isMinor title="Your Data">
          <RowGroup>
            <Toggle
              title="App Lock"
              detail="Ask for a face, fingerprint or passcode on this phone."
              isOn={hasLock}
              onChange={on.onLock}
            />
            {isParent && (
              <Row title="Recovery Key" detail="Your way back in after losing a phone." onPress={on.onRecoveryKey} />
            )}
            <Row
              title="Export All Data"
              detail={isExporting ? 'Making your file…' : 'One JSON file with everything but clips.'}
              end={<Icon glyph={Share} tone="muted" />}
              onPress={on.onExport}
            />
            {isParent && (
              <Row title="Restore from a File" detail="Bring back what an export holds." onPress={on.onRestore} />
            )}
            <Row title="Privacy" detail="What is stored, and who sees it." onPress={on.onPrivacy} />
          </RowGroup>
        </Section>
        <View style={layout.cards}>
          <Button kind="danger" title="Leave Family" isBusy={isLeaving} onPress={on.onLeave} />
          {isParent && <Button kind="danger" title="Delete All Data" onPress={on.onDelete} />}
        </View>
        <Text variant="caption" tone="muted" centered>
          {version}
        </Text>
      </ScrollBody>
    </Page>
  );
}
