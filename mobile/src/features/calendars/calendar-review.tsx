import type { CalendarPreview } from '@cleatbook/domain/calendars/calls';
import { calendarFeed } from '@cleatbook/domain/calendars/records';
import type { Day } from '@cleatbook/domain/days';
import type { Fields, FieldsInput } from '@cleatbook/domain/records/registry';
import { previewClubEvent } from '@cleatbook/domain/calendars/club-occurrences';
import { pluralize } from '@cleatbook/domain/words';
import { type ReactNode, useMemo, useState } from 'react';
import type { ReminderAccess } from '@/features/reminders/use-reminders';
import { Figures } from '@/components/page/figures';
import { FormSheet, type FormSource, useSheetForm } from '@/components/form';
import { nearDate } from '@/components/format';
import { Notice } from '@/components/page/notice';
import { Section } from '@/components/page/section';
import { EventRow } from '@/features/schedule/event-row';
import { Row } from '@/components/page/row';
import { RowGroup } from '@/components/page/card';
import { CalendarFields } from './calendar-fields';

const PAGE_SIZE = 10;

interface Props {
  source: FormSource<FieldsInput<'calendarFeed'>, Fields<'calendarFeed'>>;
  preview: CalendarPreview;
  today: Day;
  reminders: ReminderAccess;
}

/** What was found, before anything is saved. */
export function CalendarReview({ source, preview: { events, unreadable }, today, reminders }: Props): ReactNode {
  const form = useSheetForm(calendarFeed.fields, source);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const all = useMemo(() => events.map(previewClubEvent), [events]);
  const coming = all.filter(({ day }) => day >= today);
  const listed = coming.length > 0 ? coming : all;
  const games = all.filter(({ type }) => type === 'game').length;
  const practices = all.filter(({ type }) => type === 'practice' || type === 'training').length;
  const figures = [
    { title: 'Games', value: games },
    { title: 'Practices', value: practices },
    { title: 'Other', value: all.length - games - practices },
  ];
  return (
    <FormSheet form={form} title={`${pluralize(all.length, 'event')} found`} action="Add to schedule">
      <Figures figures={figures} />
      {unreadable > 0 && <Notice text={`Left out: ${pluralize(unreadable, 'event')} whose dates can’t be read.`} />}
      <CalendarFields form={form} reminders={reminders} />
      <Section title={coming.length > 0 ? 'Coming up' : 'All in the past'}>
        <RowGroup>
          {listed.slice(0, visibleCount).map((occurrence, index) => (
            <EventRow key={index} occurrence={occurrence} date={nearDate(occurrence.day, today)} />
          ))}
          {listed.length > visibleCount && (
            <Row tone="orange" title="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
          )}
        </RowGroup>
      </Section>
    </FormSheet>
  );
}
