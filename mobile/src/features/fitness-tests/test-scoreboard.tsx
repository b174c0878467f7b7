import { shortName } from '@cleatbook/domain/athletes/roster';
import type { FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { findPersonalBest, getTestHistory, type PersonalBest } from '@cleatbook/domain/fitness-tests/results';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { triggerHaptic } from '@/components/haptics';
import { showToast } from '@/components/overlay/toast';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Display } from '@/components/scoreboard/display';
import { DisplayLine, joinDisplayParts } from '@/components/scoreboard/display-text';
import { Scoreboard } from '@/components/scoreboard/scoreboard';
import { useScoreboardLayout } from '@/components/scoreboard/use-scoreboard-layout';
import { useSession } from '@/features/app/context';
import { useUnit } from '@/features/fitness/use-unit';
import { useRecordSet, useSetting } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import { getSteadyTime } from '@/store/steady-clock';
import { useKeepAwake } from '@/services/use-keep-awake';
import { TEST_ENTRIES, type TestEntry } from '@/store/settings/fitness-tests';
import { EntryDisplay } from './entry-display';
import { EntryKeys } from './entry-keys';
import {
  clearEntry,
  finishCountdown,
  isEntryEmpty,
  listCurrentEntries,
  startEntryTimer,
  stepEntry,
  stopStopwatch,
} from './entry-model';
import { RecordTicket } from './record-ticket';
import { ResultPanel } from './result-panel';
import { ScoreboardHeader } from './scoreboard-header';
import { saveEntry, storeEntry } from './test-actions';

const DOUBLE_TAP_MS = 300;

interface Props {
  athleteId: string;
  test: FitnessTest;
  /** "3/10". A test that runs alone has none. */
  roundPosition?: string;
  /** The middle of the header. */
  headerKey: ReactNode;
  /** What the undo key does while the entry is empty. */
  onUndo?(): void;
  /** Called once a result is saved, and its ticket, if it earned one, is closed. */
  onDone(resultId: string): void;
}

export function TestScoreboard({ athleteId, test, roundPosition, headerKey, onUndo, onDone }: Props): ReactNode {
  const { isBodyScrollable } = useScoreboardLayout();
  const { device } = useServices();
  const context = { session: useSession(), device, today: useToday() };
  const recordSet = useRecordSet();
  const unit = useUnit();
  const [entries] = useSetting(TEST_ENTRIES);
  const [isTyping, setIsTyping] = useState(false);
  const [personalBest, setPersonalBest] = useState<PersonalBest>();
  useKeepAwake(true);
  useEffect(() => AccessibilityInfo.announceForAccessibility(test.name), [test.name]);

  const storedEntry = listCurrentEntries(entries, context.today).find(
    (other) => other.athleteId === athleteId && other.testId === test.id,
  );
  const entry = { athleteId, testId: test.id, day: context.today, ...storedEntry, isInRound: !!roundPosition };
  const history = getTestHistory(recordSet, athleteId, test);
  const athleteName = shortName(recordSet, athleteId);
  const setEntry = (nextEntry: TestEntry): void => storeEntry(context, { ...nextEntry, day: context.today });

  // Each of these actions changes what the large key does. The touch blocker alone misses a second tap that is
  // already queued while the JavaScript thread is busy.
  const runOnce = useThrottledCallback(
    (action: () => void) => {
      blockDoubleTap();
      action();
    },
    DOUBLE_TAP_MS,
    { trailing: false },
  );
  const stopTimer = (): void => {
    if (test.countdownSec) return setEntry(clearEntry(entry));
    const stoppedEntry = stopStopwatch(test, entry, getSteadyTime(context.session, device));
    if (stoppedEntry.tries === entry.tries) showToast('That time can’t be right. Try again.');
    setEntry(stoppedEntry);
  };
  const saveValue = (value: number): void => {
    const resultId = saveEntry(context, entry, value);
    const earnedBest = findPersonalBest(context.session.recordStore.recordSet, resultId);
    setIsTyping(false);
    setPersonalBest(earnedBest);
    if (earnedBest) return;
    triggerHaptic('save');
    onDone(resultId);
  };
  const closeTicket = ({ result }: PersonalBest): void => {
    setPersonalBest(undefined);
    onDone(result.id);
  };

  const undo = isEntryEmpty(entry)
    ? { onUndo }
    : { undoLabel: 'Start over', onUndo: () => setEntry(clearEntry(entry)) };
  const controls = (
    <EntryKeys
      test={test}
      entry={entry}
      onStart={() => runOnce(() => setEntry(startEntryTimer(entry, getSteadyTime(context.session, device))))}
      onStop={() => runOnce(stopTimer)}
      onStep={(step) => setEntry(stepEntry(test, entry, { step, unit, lastValue: history.last?.value }))}
      onType={() => setIsTyping(true)}
      onSave={(value) => runOnce(() => saveValue(value))}
    />
  );
  // A body that scrolls starts each test at its top, where the test's name is.
  const scrollResetKey = isBodyScrollable ? test.id : undefined;
  return (
    <Scoreboard
      key={scrollResetKey}
      header={<ScoreboardHeader {...undo}>{headerKey}</ScoreboardHeader>}
      controls={controls}
    >
      <Display contentKey={test.id}>
        <DisplayLine role="heading" variant="title" text={test.name} value={roundPosition} />
        <DisplayLine tone="dim" numberOfLines={3} text={joinDisplayParts(athleteName, test.summary)} />
        <EntryDisplay test={test} entry={entry} history={history} onTimeUp={() => setEntry(finishCountdown(entry))} />
      </Display>
      {isTyping && (
        <ResultPanel
          athleteName={athleteName}
          test={test}
          history={history}
          initialValue={entry.value}
          onSave={(value) => runOnce(() => saveValue(value))}
          onClose={(value) => {
            if (value !== undefined && value !== entry.value) setEntry({ ...entry, value, tries: undefined });
            setIsTyping(false);
          }}
        />
      )}
      {personalBest && <RecordTicket personalBest={personalBest} onClose={() => closeTicket(personalBest)} />}
    </Scoreboard>
  );
}
