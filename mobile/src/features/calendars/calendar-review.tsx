import type { CalendarPreview, ClubEvent } from '@cleatbook/domain/calendars/calls';
import { previewClubEvent } from '@cleatbook/domain/calendars/club-occurrences';
import { calendarFeed } from '@cleatbook/domain/calendars/records';
import { readTitle } from '@cleatbook/domain/calendars/titles/title-reader';
import type { Day } from '@cleatbook/domain/days';
import type { Fields, FieldsInput } from '@cleatbook/domain/records/registry';
import { pluralize } from '@cleatbook/domain/words';
import { type ReactNode, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSheet, type FormSource, useSheetForm } from '@/components/form';
import { RowGroup } from '@/components/page/card';
import { Figures } from '@/components/page/figures';
import { Notice } from '@/components/page/notice';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { Text } from '@/components/text';
import { useToday } from '@/services/use-clock';
import { CalendarFields } from './calendar-fields';
import { formatEventDate, formatEventKind, formatUnreadableCount } from './wording';

const PAGE_SIZE = 10;

interface Props {
  source: FormSource<FieldsInput<'calendarFeed'>, Fields<'calendarFeed'>>;
  preview: CalendarPreview;
  action: string;
}

function countEventTypes(events: readonly ClubEvent[]): { title: string; value: number }[] {
  const gameCount = events.filter(({ type }) => type === 'game').length;
  const practiceCount = events.filter(({ type }) => type === 'practice' || type === 'training').length;
  return [
    { title: 'Games', value: gameCount },
    { title: 'Practices', value: practiceCount },
    { title: 'Other', value: events.length - gameCount - practiceCount },
  ];
}

function PreviewRow({ event, today }: { event: ClubEvent; today: Day }): ReactNode {
  const occurrence = previewClubEvent(event);
  const kind = formatEventKind(occurrence);
  return (
    <Row title={event.title} tone={event.cancelled ? 'muted' : 'text'} detail={formatEventDate(occurrence, today)}>
      {!event.title.includes(kind) && <Text variant="detail">{kind}</Text>}
    </Row>
  );
}

/** What was found, before anything is saved. */
export function CalendarReview({ source, preview, action }: Props): ReactNode {
  const { events, unreadable, titleContext } = preview;
  const today = useToday();
  const form = useSheetForm(calendarFeed.fields, source);
  const teamName = useWatch({ control: form.control, name: 'teamName' });
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const figures = useMemo(() => countEventTypes(events), [events]);
  const upcomingEvents = useMemo(() => events.filter(({ end }) => end >= today), [events, today]);
  const listedEvents = upcomingEvents.length > 0 ? upcomingEvents : events;
  const applyTeamName = (event: ClubEvent): ClubEvent =>
    teamName ? { ...event, ...readTitle(event, { ...titleContext, teamNames: [teamName] }) } : event;
  return (
    <FormSheet form={form} title={`${pluralize(events.length, 'event')} found`} action={action}>
      <Figures figures={figures} />
      {unreadable > 0 && <Notice text={formatUnreadableCount(unreadable)} />}
      <CalendarFields form={form} titleContext={titleContext} />
      <Section title={upcomingEvents.length > 0 ? 'Coming up' : 'All in the past'}>
        <RowGroup>
          {listedEvents.slice(0, visibleCount).map((event, index) => (
            <PreviewRow key={index} event={applyTeamName(event)} today={today} />
          ))}
          {listedEvents.length > visibleCount && (
            <Row tone="orange" title="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
          )}
        </RowGroup>
      </Section>
    </FormSheet>
  );
}
