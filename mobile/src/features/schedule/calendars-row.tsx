import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { Row } from '@/components/page/row';
import { open } from '@/features/app/navigation';
import { useList } from '@/features/records/use-records';

export function CalendarsRow({ athleteId }: { athleteId: string }): ReactNode {
  const feeds = useList('calendarFeed', athleteId);
  const isFailing = feeds.some((feed) => feed.lastError);
  const summary = feeds.length > 1 ? pluralize(feeds.length, 'calendar') : feeds[0]?.name;
  return (
    <Row
      title="Club calendars"
      value={isFailing ? undefined : summary}
      detail={isFailing ? 'A calendar could not refresh' : undefined}
      detailTone="red"
      onPress={() => open('/calendars', { athleteId })}
    />
  );
}
