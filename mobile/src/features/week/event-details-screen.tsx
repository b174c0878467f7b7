import { shortName } from '@cleatbook/domain/athletes/roster';
import { canKickOff } from '@cleatbook/domain/games/pending';
import { findOccurrence } from '@cleatbook/domain/schedule/occurrences';
import { wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { getTeam } from '@cleatbook/domain/teams/teams';
import { createAgendaItem } from '@cleatbook/domain/today/agenda';
import { getLogType } from '@cleatbook/domain/today/logging';
import { capitalized } from '@cleatbook/domain/words';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { details, nearDate } from '@/components/format';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { ScrollBody } from '@/components/page/body';
import { type Action, Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Text } from '@/components/text';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { logWorkout } from '@/features/home/sources/event-row';
import { useRecordSet, useUndoable } from '@/features/records/use-records';
import { eventHeading, eventTimes } from '@/features/schedule/wording';
import { AbsenceToggle } from '@/features/time-off/absence-toggle';
import { useClockModel, useToday } from '@/services/use-clock';
import { EventFacts } from './event-facts';

export function EventDetailsScreen(): ReactNode {
  const { athleteId = '', id = '' } = useLocalSearchParams<{ athleteId?: string; id?: string }>();
  const session = useSession();
  const recordSet = useRecordSet();
  const runUndoable = useUndoable();
  const today = useToday();
  const event = findOccurrence(recordSet, athleteId, id);
  const status = useClockModel((time) => {
    const now = wallTimeOf(time);
    return event && { ...createAgendaItem(recordSet, event, now), isKickOffOpen: canKickOff(event, now) };
  });
  const [wasFound] = useState(!!event);
  const isDeleted = wasFound && !event;
  // Deleting the event in its form returns here.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) goBack();
    }, [isDeleted]),
  );
  if (!event || !status) return <NotFoundScreen />;

  const { log, offer, excuse, isKickOffOpen } = status;
  const team = getTeam(recordSet, event, event.day);
  const handleLog = (): void => {
    blockDoubleTap();
    logWorkout({ session, runUndoable }, event);
  };
  const getAction = (): Action | undefined => {
    if (log?.recordType === 'workout')
      return { title: 'Open workout', onPress: () => open('/workout', { id: log.id }) };
    if (log) return { title: 'Open review', onPress: () => open('/review', { id: log.id }) };
    if (offer === 'workout') return { title: 'Log workout', onPress: handleLog };
    if (getLogType(event) === 'gameReview' && !excuse && isKickOffOpen)
      return { title: 'Kick off', onPress: () => open('/sideline', { athleteId, gameId: id }) };
    return offer && { title: 'Review game', onPress: () => open('/review', { id }) };
  };
  return (
    <Page
      title={eventHeading(event)}
      subtitle={shortName(recordSet, athleteId)}
      onBack={goBack}
      end={<Button shape="pill" title="Edit" label="Edit event" onPress={() => open('/event', { athleteId, id })} />}
    >
      <ScrollBody action={getAction()}>
        <RowGroup>
          <Row
            title={eventTimes(event)}
            detail={details(
              nearDate(event.day, today),
              event.cancelled && 'Canceled',
              event.homeAway && capitalized(event.homeAway),
              team.hasName && team.name,
            )}
          />
          <EventFacts event={event} />
          {!!event.notes && (
            <Row title="Notes">
              <Text tone="muted" selectable>
                {event.notes}
              </Text>
            </Row>
          )}
        </RowGroup>
        <AbsenceToggle event={event} />
      </ScrollBody>
    </Page>
  );
}
