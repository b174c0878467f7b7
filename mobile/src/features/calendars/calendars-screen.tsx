import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { type ReactNode, useState } from 'react';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { GroupedList } from '@/components/page/grouped-list';
import { Button } from '@/components/page/button';
import { EmptyState } from '@/components/page/empty-state';
import { details, nearDate } from '@/components/format';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { eventHeading, eventTimes } from '@/features/schedule/wording';
import { RowGroup } from '@/components/page/card';
import { refreshLine } from './wording';

interface ParentActions {
  onAdd(): void;
  onEdit(feedId: string): void;
  onRefresh(feedId: string): Promise<void>;
}

interface Props {
  athleteName: string;
  feeds: readonly ActiveRecord<'calendarFeed'>[];
  hidden: readonly Occurrence[];
  today: Day;
  /** Absent on an athlete's phone. */
  actions: ParentActions | undefined;
  onShow(occurrenceId: string): void;
  onBack(): void;
}

function FeedCard({
  feed,
  today,
  actions,
}: { feed: ActiveRecord<'calendarFeed'> } & Pick<Props, 'today' | 'actions'>): ReactNode {
  const { id, name, lastError, hasLink } = feed;
  const [isBusy, setIsBusy] = useState(false);
  const refresh = (): void => {
    setIsBusy(true);
    void actions?.onRefresh(id).finally(() => setIsBusy(false));
  };
  return (
    <RowGroup>
      <Row title={name} detail={refreshLine(feed, today)} onPress={actions && (() => actions.onEdit(id))} />
      {!!lastError && <Notice isError text={lastError} />}
      {actions && !!hasLink && (
        <Row title="Refresh" tone="orange" label={`Refresh ${name}`} isBusy={isBusy} onPress={refresh} />
      )}
    </RowGroup>
  );
}

export function CalendarsScreen({ athleteName, feeds, hidden, today, actions, onShow, onBack }: Props): ReactNode {
  const hint = actions
    ? 'Paste the team’s calendar link once, and its games and practices stay up to date.'
    : 'A parent can add the team’s calendar link here.';
  return (
    <Page title="Club calendars" subtitle={athleteName} onBack={onBack}>
      <GroupedList
        groups={[{ key: 'hidden', title: 'Hidden events', items: hidden }]}
        getKey={({ id }) => id}
        renderRow={(event) => (
          <Row
            title={eventHeading(event)}
            detail={details(nearDate(event.day, today), eventTimes(event))}
            controls={
              <Button
                kind="accent"
                shape="pill"
                title="Show"
                label={`Show ${event.title}`}
                onPress={() => onShow(event.id)}
              />
            }
          />
        )}
        action={actions && { title: 'Add calendar', onPress: actions.onAdd }}
      >
        {feeds.length === 0 && <EmptyState icon={CalendarSync} title="No calendars yet" hint={hint} />}
        {feeds.map((feed) => (
          <FeedCard key={feed.id} feed={feed} today={today} actions={actions} />
        ))}
      </GroupedList>
    </Page>
  );
}
