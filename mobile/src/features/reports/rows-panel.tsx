import { listRows, type Report } from '@cleatbook/domain/reports/report';
import type { ReactNode } from 'react';
import { toggleValue } from '@/components/form';
import { Panel } from '@/components/overlay/panel';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { Toggle } from '@/components/page/toggle';
import { useIsParent } from '@/features/records/use-records';
import type { RowChoices } from './report-model';

interface Props {
  fullReport: Report;
  choices: RowChoices;
  onChange(choices: RowChoices): void;
  onClose(): void;
}

export function RowsPanel({ fullReport, choices, onChange, onClose }: Props): ReactNode {
  const isParent = useIsParent();
  const rows = listRows(fullReport);
  return (
    <Panel
      title={`In ${fullReport.athleteName}’s report`}
      onClose={onClose}
      footer={<Button kind="main" title="Done" onPress={onClose} />}
    >
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ key, label, value }) => (
            <Toggle
              key={key}
              title={label}
              detail={value}
              isOn={!choices.omittedKeys.includes(key)}
              onChange={() => onChange({ ...choices, omittedKeys: toggleValue(choices.omittedKeys, key) })}
            />
          ))}
        </RowGroup>
      )}
      {isParent && (
        <RowGroup>
          <Toggle
            title="Goal titles"
            isOn={choices.sharesGoalTitles}
            onChange={(sharesGoalTitles) => onChange({ ...choices, sharesGoalTitles })}
          />
          <Toggle
            title="Dates of time off"
            isOn={choices.sharesTimeOff}
            onChange={(sharesTimeOff) => onChange({ ...choices, sharesTimeOff })}
          />
        </RowGroup>
      )}
    </Panel>
  );
}
