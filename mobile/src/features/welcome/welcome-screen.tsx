import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { BodyLabel } from '@/components/scoreboard/body-label';
import { ControlRow } from '@/components/scoreboard/control-row';
import { Display } from '@/components/scoreboard/display';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { DisplayText } from '@/components/scoreboard/display-text';
import { Key } from '@/components/scoreboard/key';
import { LargeKey } from '@/components/scoreboard/large-key';
import { PitchMessage } from '@/components/scoreboard/pitch-message';
import { Scoreboard } from '@/components/scoreboard/scoreboard';
import { useScoreboardLayout } from '@/components/scoreboard/use-scoreboard-layout';
import { Text } from '@/components/text';
import { useSessionManager } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useKeptFamily } from '@/features/backup/use-kept-family';
import { keyType } from '@/theme/scoreboard';
import { space } from '@/theme/tokens';

export function WelcomeScreen(): ReactNode {
  const signOutReason = useStore(useSessionManager().state, (state) => state.reason);
  const keptFamily = useKeptFamily();
  const { isCompact } = useScoreboardLayout();
  return (
    <Scoreboard
      controls={
        <ControlRow
          left={<Key shape="square" title="Join family" onPress={() => open('/join')} />}
          right={<Key shape="square" title="Lost phone" onPress={() => open('/recover')} />}
        >
          <LargeKey title="Create family" onPress={() => open('/create')} />
        </ControlRow>
      }
    >
      <BodyLabel role="heading" variant="brand" style={!isCompact && styles.brand}>
        Cleatbook
      </BodyLabel>
      <Display>
        {signOutReason !== undefined && (
          <DisplayRow role="alert">
            <DisplayText variant="sentence" tone="white">
              {signOutReason}
            </DisplayText>
          </DisplayRow>
        )}
        {keptFamily && (
          <DisplayRow
            isBright
            title="Use this phone’s data"
            details={[{ text: `Start ${keptFamily.family.name} again`, value: 'Open' }]}
            onPress={() => open('/create', { from: 'phone' })}
          />
        )}
        <PitchMessage title={'Watch them\nget better'} />
      </Display>
      <Text centered variant={keyType.sentence} tone="ink">
        Your data lives in your family’s own cloud space. No ads, no tracking.
      </Text>
    </Scoreboard>
  );
}

const styles = StyleSheet.create({ brand: { marginTop: space.row } });
