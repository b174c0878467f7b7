import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ControlRow } from '@/components/scoreboard/control-row';
import { Key } from '@/components/scoreboard/key';
import { LargeKey } from '@/components/scoreboard/large-key';
import { addAthlete, addWorkout, showAddMenu } from './add-menu';
import type { VisibleRow } from './home-model';
import type { HomeAction, HomeHandler } from './home-row';
import { getActionLabel } from './row-content';

const ADD_ATHLETE: HomeAction = { title: 'Add athlete', run: addAthlete };
const LOG_WORKOUT: HomeAction = { title: 'Log workout', run: addWorkout };

interface Props {
  selectedRow: VisibleRow | undefined;
  hasAthletes: boolean;
  onRun(handler: HomeHandler): void;
}

export function HomeControls({ selectedRow, hasAthletes, onRun }: Props): ReactNode {
  const defaultAction = hasAthletes ? LOG_WORKOUT : ADD_ATHLETE;
  const action = selectedRow?.action ?? defaultAction;
  const sideAction = selectedRow?.sideAction;
  const getLabel = ({ title }: HomeAction): string => (selectedRow ? getActionLabel(title, selectedRow) : title);
  return (
    <ControlRow
      left={
        action !== ADD_ATHLETE && (
          <Key icon={Plus} caption="Add" onPress={() => onRun(hasAthletes ? showAddMenu : addAthlete)} />
        )
      }
      right={
        sideAction && (
          <Key
            icon={X}
            caption={sideAction.title}
            accessibilityLabel={getLabel(sideAction)}
            onPress={() => onRun(sideAction.run)}
          />
        )
      }
    >
      <LargeKey title={action.title} accessibilityLabel={getLabel(action)} onPress={() => onRun(action.run)} />
    </ControlRow>
  );
}
