import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListBody } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { Card } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { details, nearDate } from '@/components/format';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { eventHeading, eventTimes } from '@/features/schedule/wording';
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
    <Card style={layout.cards}>
      <View style={layout.lines}>
        <Text variant="heading">{name}</Text>
        <Text variant="detail" tone="muted">
          {refreshLine(feed, today)}
        </Text>
      </View>
      {!!lastError && <Notice isError text={lastError} />}
      {actions && (
        <View style={styles.actions}>
          {!!hasLink && (
            <Button
              shape="pill"
              icon={RefreshCw}
              title="Refresh"
              label={`Refresh ${name}`}
              isBusy={isBusy}
              onPress={refresh}
            />
          )}
          <Button
            shape="pill"
            title="Edit or Delete"
            label={`Edit or Delete ${name}`}
            onPress={() => actions.onEdit(id)}
          />
        </View>
      )}
    </Card>
  );
}

export function CalendarsScreen({ athleteName, feeds, hidden, today, actions, onShow, onBack }: Props): ReactNode {
  const hint = actions
    ? 'Paste the team’s calendar link once, and its games and practices stay up to date.'
    : 'A parent can add the team’s calendar link here.';
  return (
    <Page title="Club Calendars" subtitle={athleteName} onBack={onBack}>
      <ListBody
        items={hidden}
        keyOf={({ id }) => id}
        render={(event) => (
          <Row
            isCard
            title={eventHeading(event)}
            detail={details(nearDate(event.day, today), eventTimes(event))}
            end={<Button shape="pill" title="Show" label={`Show ${event.title}`} onPress={() => onShow(event.id)} />}
          />
        )}
        action={actions && { title: 'Add Calendar', onPress: actions.onAdd }}
      >
        <View style={layout.cards}>
          {feeds.length === 0 && <EmptyState title="No Calendars Yet" hint={hint} />}
          {feeds.map((feed) => (
            <FeedCard key={feed.id} feed={feed} today={today} actions={actions} />
          ))}
        </View>
        {hidden.length > 0 && <Section isMinor title="Hidden Events" />}
      </ListBody>
    </Page>
  );
}

const styles = StyleSheet.create({ actions: { ...layout.inline, flexWrap: 'wrap' } });
