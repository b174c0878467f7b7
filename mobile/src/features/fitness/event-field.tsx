import { getEventChoice } from '@cleatbook/domain/fitness/events';
import type { Fields, FieldsInput } from '@cleatbook/domain/records/registry';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { getEventMinutes } from '@cleatbook/domain/today/logging';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldGroup, type SheetForm } from '@/components/form';
import { clock, details, weekdayDate } from '@/components/format';
import { Icon } from '@/components/icon';
import { Row } from '@/components/page/row';
import { useRecordSet } from '@/features/records/use-records';

interface Props {
  form: SheetForm<FieldsInput<'workout'>, Fields<'workout'>>;
  athleteId: string;
  workoutId: string;
}

/** Offers the events of the workout's day. Choosing one fills in what has not been typed. */
export function EventField({ form, athleteId, workoutId }: Props): ReactNode {
  const [date, title, eventId, isUnscheduled] = useWatch({
    control: form.control,
    name: ['date', 'title', 'eventId', 'isUnscheduled'],
  });
  const link = { athleteId, date, title, eventId, isUnscheduled };
  const { events, selected } = getEventChoice(useRecordSet(), workoutId, link);
  if (events.length === 0) return null;

  const selectEvent = (event: Occurrence | undefined): void => {
    form.setValue('eventId', event?.id ?? null);
    form.setValue('isUnscheduled', event ? null : true);
    if (!event) return;
    form.setValue('teamId', event.teamId ?? null);
    if (!title || title === selected?.title) form.setValue('title', event.title, { shouldValidate: true });
    const isNew = form.source.initial.title === undefined;
    const proposedDurations = [form.source.initial.durationMin, selected && getEventMinutes(selected)];
    if (isNew && proposedDurations.includes(form.getValues('durationMin'))) {
      form.setValue('durationMin', getEventMinutes(event), { shouldValidate: true });
    }
  };
  const isChecked = (event: Occurrence | undefined): boolean =>
    event ? event.id === selected?.id : !selected && !!isUnscheduled;
  const describeTime = ({ day, allDay, start }: Occurrence): string =>
    details(day !== date && weekdayDate(day), allDay ? 'All day' : clock(start.slice(11, 16)));
  return (
    <FieldGroup title="On the schedule">
      {[...events, undefined].map((event) => (
        <Row
          key={event?.id ?? ''}
          role="radio"
          aria-checked={isChecked(event)}
          title={event?.title ?? 'Something else'}
          detail={event && describeTime(event)}
          end={isChecked(event) ? <Icon glyph={CircleCheck} tone="orange" /> : <Icon glyph={Circle} tone="muted" />}
          onPress={() => selectEvent(event)}
        />
      ))}
    </FieldGroup>
  );
}
