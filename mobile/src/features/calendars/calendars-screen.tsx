import { shortName } from '@cleatbook/domain/athletes/roster';
import { listHiddenOccurrences, listOrphanedNotes } from '@cleatbook/domain/calendars/club-occurrences';
import { findPossibleOriginal } from '@cleatbook/domain/calendars/schedules';
import { compareText } from '@cleatbook/domain/lists';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrence';
import { useLocalSearchParams } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { type ReactNode, useState } from 'react';
import { nearDate } from '@/components/format';
import { showFailure, showToast } from '@/components/overlay/toast';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { GroupedList } from '@/components/page/grouped-list';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Text } from '@/components/text';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { useIsParent, useRecordSet } from '@/features/records/use-records';
import { eventHeading } from '@/features/schedule/wording';
import { useToday } from '@/services/use-clock';
import { refreshCalendar } from '@/store/calendars';
import { getAnswerFields, saveCalendar } from './calendar-actions';
import { askAboutStoredCalendar } from './schedule-question';
import {
  formatEventDate,
  formatLastUpdate,
  formatOutcome,
  formatScheduleQuestion,
  formatUnreadableCount,
} from './wording';

type Note = ActiveRecord<'feedEventNote'>;

/** The question that a calendar from an earlier release was never asked. */
function ScheduleQuestionRow({ feed }: { feed: ActiveRecord<'calendarFeed'> }): ReactNode {
  const session = useSession();
  const recordSet = useRecordSet();
  const original = findPossibleOriginal(recordSet, feed);
  if (!original) return null;
  const saveAnswer = async (): Promise<void> => {
    const answer = await askAboutStoredCalendar(original.name);
    if (answer)
      await saveCalendar(session, feed.id, getAnswerFields(recordSet, answer === 'same' ? original.id : null, feed));
  };
  return (
    <Row
      title={formatScheduleQuestion(original.name)}
      tone="orange"
      onPress={() => void saveAnswer().catch(showFailure)}
    />
  );
}

function CalendarCard({ feed }: { feed: ActiveRecord<'calendarFeed'> }): ReactNode {
  const { id, name, lastError, hasLink, unreadableCount } = feed;
  const session = useSession();
  const today = useToday();
  const isParent = useIsParent();
  const [isBusy, setIsBusy] = useState(false);
  const handleRefresh = (): void => {
    setIsBusy(true);
    void refreshCalendar(session, id)
      .then((outcome) => showToast(formatOutcome(outcome)), showFailure)
      .finally(() => setIsBusy(false));
  };
  return (
    <RowGroup>
      <Row
        title={name}
        detail={formatLastUpdate(feed, today)}
        onPress={isParent ? () => open('/calendar', { id }) : undefined}
      />
      {!!lastError && <Notice isError text={lastError} />}
      {!!unreadableCount && <Notice text={formatUnreadableCount(unreadableCount)} />}
      {isParent && <ScheduleQuestionRow feed={feed} />}
      {isParent && !!hasLink && (
        <Row title="Refresh" tone="orange" label={`Refresh ${name}`} isBusy={isBusy} onPress={handleRefresh} />
      )}
    </RowGroup>
  );
}

function HiddenEventRow({ event }: { event: Occurrence }): ReactNode {
  const { records } = useSession();
  const showEvent = (): void => {
    blockDoubleTap();
    records.save('feedEventNote', event.id, { hidden: false });
  };
  return (
    <Row
      title={eventHeading(event)}
      detail={formatEventDate(event, useToday())}
      controls={<Button kind="accent" shape="pill" title="Show" label={`Show ${event.title}`} onPress={showEvent} />}
    />
  );
}

function OrphanedNoteRow({ note: { id, athleteId, eventTitle, eventDate, notes } }: { note: Note }): ReactNode {
  const today = useToday();
  return (
    <Row
      title={eventTitle ?? 'Club event'}
      detail={eventDate ? nearDate(eventDate, today) : undefined}
      onPress={() => open('/event', { athleteId, id })}
    >
      <Text variant="detail" numberOfLines={2}>
        {notes}
      </Text>
    </Row>
  );
}

export function CalendarsScreen(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const recordSet = useRecordSet();
  const isParent = useIsParent();
  if (!recordSet.get('athlete', athleteId)) return <NotFoundScreen />;
  const feeds = [...recordSet.list('calendarFeed', athleteId)].sort((a, b) => compareText(a.id, b.id));
  const hint = isParent
    ? 'Paste the team’s calendar link once, and its games and practices stay up to date.'
    : 'A parent can add the team’s calendar link here.';
  return (
    <Page title="Club calendars" subtitle={shortName(recordSet, athleteId)} onBack={goBack}>
      <GroupedList<Occurrence | Note>
        groups={[
          { key: 'hidden', title: 'Hidden events', items: listHiddenOccurrences(recordSet, athleteId) },
          { key: 'notes', title: 'Notes on removed events', items: listOrphanedNotes(recordSet, athleteId) },
        ]}
        getKey={({ id }) => id}
        renderRow={(item) => ('recordType' in item ? <OrphanedNoteRow note={item} /> : <HiddenEventRow event={item} />)}
        action={isParent ? { title: 'Add calendar', onPress: () => open('/add-calendar', { athleteId }) } : undefined}
      >
        {feeds.length === 0 && <EmptyState icon={CalendarSync} title="No calendars yet" hint={hint} />}
        {feeds.map((feed) => (
          <CalendarCard key={feed.id} feed={feed} />
        ))}
      </GroupedList>
    </Page>
  );
}
