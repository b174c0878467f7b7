import type { Fields, FieldsInput } from '@cleatbook/domain/records/registry';
import { listCoaches } from '@cleatbook/domain/reports/recipients';
import { listOpenGoals } from '@cleatbook/domain/training/focus';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Field, FieldGroup, type SheetForm, toggleValue, useField } from '@/components/form';
import { AddRow } from '@/components/page/row';
import { Toggle } from '@/components/page/toggle';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import { describeCoach } from './wording';

interface Props {
  form: SheetForm<FieldsInput<'reportSchedule'>, Fields<'reportSchedule'>>;
  athleteId: string;
}

export function RecipientsField({ form, athleteId }: Props): ReactNode {
  const { device } = useServices();
  const recordSet = useRecordSet();
  const { value = [], setValue, error } = useField({ form, name: 'recipientIds' });
  const recipientIds = value.filter((id) => recordSet.get('coachContact', id));

  const [newId, setNewId] = useState<string>();
  const addedCoachId = recordSet.get('coachContact', newId)?.id;
  const selectCoach = useEffectEvent((coachId: string) => setValue([...new Set([...recipientIds, coachId])]));
  useEffect(() => {
    if (addedCoachId) selectCoach(addedCoachId);
  }, [addedCoachId]);
  const addCoach = (): void => {
    const id = device.newId();
    setNewId(id);
    open('/coach', { athleteId, newId: id });
  };

  return (
    <Field label="Send to" error={error}>
      <FieldGroup>
        {listCoaches(recordSet, athleteId).map((coach) => (
          <Toggle
            key={coach.id}
            title={coach.name}
            detail={describeCoach(recordSet, coach)}
            isOn={recipientIds.includes(coach.id)}
            onChange={() => setValue(toggleValue(recipientIds, coach.id))}
          />
        ))}
        <AddRow title="Add coach" onPress={addCoach} />
      </FieldGroup>
    </Field>
  );
}

export function GoalTitlesField({ form, athleteId }: Props): ReactNode {
  const recordSet = useRecordSet();
  const today = useToday();
  const { value: sharedTitles, setValue, error } = useField({ form, name: 'sharedGoalTitles' });
  const openTitles = listOpenGoals(recordSet, athleteId, today).map(({ title }) => title);
  const titles = [...new Set([...openTitles, ...(form.source.initial.sharedGoalTitles ?? [])])];
  if (titles.length === 0) return null;
  return (
    <Field label="Goal titles to share" hint="Any other goal is named by its skill or test." error={error}>
      <FieldGroup>
        {titles.map((title) => (
          <Toggle
            key={title}
            title={title}
            isOn={!!sharedTitles?.includes(title)}
            onChange={() => setValue(toggleValue(sharedTitles ?? [], title))}
          />
        ))}
      </FieldGroup>
    </Field>
  );
}
