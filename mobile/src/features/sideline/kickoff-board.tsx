import type { Game } from '@cleatbook/domain/games/games';
import { getUsualPeriodCount } from '@cleatbook/domain/sideline/logs';
import { buildTimeline } from '@cleatbook/domain/sideline/timeline';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import type { ChoicesProps } from '@/components/page/chip';
import { ControlRow } from '@/components/scoreboard/control-row';
import { Display, DisplayFill } from '@/components/scoreboard/display';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { DisplayLine, DisplayText } from '@/components/scoreboard/display-text';
import { Key } from '@/components/scoreboard/key';
import { LargeKey } from '@/components/scoreboard/large-key';
import { Scoreboard } from '@/components/scoreboard/scoreboard';
import { useRecordSet } from '@/features/records/use-records';
import { useMetrics } from '@/theme/metrics';
import { space } from '@/theme/tokens';
import { ClockText, ScoreDisplay } from './score-display';
import { SetupPanel } from './setup-panel';
import { type GameSetup, kickOff } from './sideline-actions';
import { SidelineHeader } from './sideline-header';
import { getGameNames } from './sideline-model';
import { useSidelineContext } from './use-scorer-time';
import { PERIOD_OPTIONS } from './wording';

const LINEUP_OPTIONS = [
  { value: true, title: 'Starts' },
  { value: false, title: 'Bench' },
];

function DisplayChoices<Value>({ label, options, value, onChange }: ChoicesProps<Value>): ReactNode {
  const { isLargeType } = useMetrics();
  return (
    <>
      <DisplayLine tone="dim" text={label} />
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {options.map((option) => (
          <DisplayRow
            key={option.title}
            role="radio"
            aria-label={option.title}
            aria-checked={option.value === value}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.choice, !isLargeType && styles.halfWidth]}
          >
            <DisplayText centered variant="title" tone={option.value === value ? 'bright' : 'dim'}>
              {option.title}
            </DisplayText>
          </DisplayRow>
        ))}
      </View>
    </>
  );
}

/** The scoreboard before kick-off. Nothing is stored until the clock starts. */
export function KickoffBoard({ game }: { game: Game }): ReactNode {
  const context = useSidelineContext();
  const recordSet = useRecordSet();
  const [isEditing, setIsEditing] = useState(false);
  const [setup, setSetup] = useState<GameSetup>(() => ({
    opponent: game.opponent,
    teamId: game.teamId,
    periodCount: getUsualPeriodCount(recordSet, game),
    isStarter: true,
  }));
  const names = getGameNames(recordSet, game, setup);
  const startGame = (): void => {
    blockDoubleTap();
    kickOff(context, game, setup);
  };
  return (
    <Scoreboard
      header={<SidelineHeader timeline={buildTimeline([], false)} periodCount={setup.periodCount} />}
      controls={
        <ControlRow left={<Key shape="square" title="Teams" onPress={() => setIsEditing(true)} />}>
          <LargeKey title="Kick off" onPress={startGame} />
        </ControlRow>
      }
    >
      <Display>
        <ScoreDisplay names={names} teamScore={0} oppScore={0}>
          <ClockText text="0:00" />
        </ScoreDisplay>
        <DisplayFill />
        <DisplayChoices
          label="Periods"
          options={PERIOD_OPTIONS}
          value={setup.periodCount}
          onChange={(periodCount) => setSetup({ ...setup, periodCount })}
        />
        <DisplayChoices
          label={names.athlete}
          options={LINEUP_OPTIONS}
          value={!!setup.isStarter}
          onChange={(isStarter) => setSetup({ ...setup, isStarter })}
        />
      </Display>
      {isEditing && (
        <SetupPanel
          game={game}
          athleteName={names.athlete}
          setup={setup}
          onSave={setSetup}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Scoreboard>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  choice: { flexGrow: 1, paddingHorizontal: space.tight, paddingVertical: space.card },
  halfWidth: { flexBasis: 0 },
});
