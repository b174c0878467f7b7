import { MAX_NO_HEADING_AGE_GROUP } from '@cleatbook/domain/athletes/age';
import type { AssessmentSet } from '@cleatbook/domain/skills/assessment';
import { pluralize } from '@cleatbook/domain/words';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { details } from '@/components/format';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { BodyLabel } from '@/components/scoreboard/body-label';
import { ControlRow } from '@/components/scoreboard/control-row';
import { Display } from '@/components/scoreboard/display';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { DisplayLine } from '@/components/scoreboard/display-text';
import { Key, KeySpacer } from '@/components/scoreboard/key';
import { LargeKey } from '@/components/scoreboard/large-key';
import { Scoreboard } from '@/components/scoreboard/scoreboard';

interface Props {
  athleteName: string;
  sets: readonly AssessmentSet[];
  omitsHeading: boolean;
  onStart(set: AssessmentSet): void;
  onClose(): void;
}

export function AssessmentChoice({ athleteName, sets, omitsHeading, onStart, onClose }: Props): ReactNode {
  const [selectedName, setSelectedName] = useState<string>();
  const selectedSet = sets.find(({ name }) => name === selectedName) ?? sets[0];
  const startSelectedSet = (): void => {
    // The star keys take the place of Start.
    blockDoubleTap();
    if (selectedSet) onStart(selectedSet);
    else onClose();
  };
  const header = (
    <>
      <Key icon={X} accessibilityLabel="Close" onPress={onClose} />
      <BodyLabel role="heading">Assess skills</BodyLabel>
      <KeySpacer />
    </>
  );
  const controls = (
    <ControlRow>
      <LargeKey title={selectedSet ? 'Start' : 'Done'} onPress={startSelectedSet} />
    </ControlRow>
  );
  return (
    <Scoreboard header={header} controls={controls}>
      <Display>
        <DisplayLine tone="dim" numberOfLines={2} text={athleteName} />
        {!selectedSet && <DisplayLine variant="title" text="All skills are hidden" />}
        {sets.map((set) => (
          <DisplayRow
            key={set.name}
            aria-label={details(set.name, pluralize(set.skills.length, 'skill'), set === selectedSet && 'selected')}
            title={set.name}
            value={pluralize(set.skills.length, 'skill')}
            valueVariant="detail"
            isSelected={set === selectedSet}
            onPress={set === selectedSet ? startSelectedSet : () => setSelectedName(set.name)}
          />
        ))}
        {omitsHeading && (
          <DisplayLine tone="dim" text={`US Soccer allows no heading through U${MAX_NO_HEADING_AGE_GROUP}`} />
        )}
      </Display>
    </Scoreboard>
  );
}
