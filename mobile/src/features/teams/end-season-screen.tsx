import { isKeeper } from '@cleatbook/domain/athletes/position';
import { shortName } from '@cleatbook/domain/athletes/roster';
import { listReviews } from '@cleatbook/domain/games/seasons';
import { getTotals } from '@cleatbook/domain/games/totals';
import { dateField } from '@cleatbook/domain/records/fields';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { planTeamRepeatsEnd } from '@cleatbook/domain/schedule/team-repeats';
import { listTeamRecipients, proposeSeasonStart, type TeamSeason } from '@cleatbook/domain/teams/seasons';
import { getTeam } from '@cleatbook/domain/teams/teams';
import { pluralize } from '@cleatbook/domain/words';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DateField, FieldGroup, FormSheet, useSheetForm } from '@/components/form';
import { details } from '@/components/format';
import { ask } from '@/components/overlay/dialog';
import { Figures } from '@/components/page/figures';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Row } from '@/components/page/row';
import { useSession } from '@/features/app/context';
import { goBack } from '@/features/app/navigation';
import { getFigures } from '@/features/games/games-model';
import { useIsParent, useRecord, useRecordSet } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import { SeasonTicket } from './season-ticket';
import { endSeason, listTeamCalendars } from './team-actions';

function SeasonEffects({ season, gameCount }: { season: TeamSeason; gameCount: number }): ReactNode {
  const recordSet = useRecordSet();
  const { device } = useServices();
  const { athleteId, team, to } = season;
  const repeatCount = planTeamRepeatsEnd(recordSet, { athleteId, teamId: team.id, lastDay: to }, device.newId).length;
  const coaches = listTeamRecipients(recordSet, season);
  const calendars = listTeamCalendars(recordSet, athleteId, team.id, to);
  return (
    <FieldGroup title="This will" footer="Games, reviews and past events all stay.">
      {repeatCount > 0 && <Row title="End repeats after today" detail={pluralize(repeatCount, 'repeating event')} />}
      {coaches.length > 0 && (
        <Row title="Stop the weekly report" detail={details(...coaches.map(({ name }) => name))} />
      )}
      {calendars.length > 0 && (
        <Row title="Keep the club’s events" detail={details(...calendars.map(({ name }) => name))} />
      )}
      <Row title="Print a season ticket" detail={pluralize(gameCount, 'game')} />
      <Row title="Offer a new assessment" />
    </FieldGroup>
  );
}

function EndSeasonForm({ athlete, teamId }: { athlete: ActiveRecord<'athlete'>; teamId?: string }): ReactNode {
  const { device } = useServices();
  const session = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const [isTicketOpen, setIsTicketOpen] = useState(false);
  const athleteId = athlete.id;
  const athleteName = shortName(recordSet, athleteId);
  const team = getTeam(recordSet, { athleteId, teamId }, today);
  const [initial] = useState(() => ({ from: proposeSeasonStart(recordSet, athleteId, team.id, today) }));
  const schema = z.object({
    from: dateField('First day').refine((day) => day <= today, 'First day must be today or earlier.'),
  });
  const form = useSheetForm(schema, {
    initial,
    athleteName,
    onSave: ({ from }) => endSeason(session, { athleteId, team, from, to: today }, device.newId),
    onDone: () => setIsTicketOpen(true),
    onClose: goBack,
  });
  const season = { athleteId, team, from: useWatch({ control: form.control, name: 'from' }), to: today };
  const totals = getTotals(listReviews(recordSet, athleteId, { ...season, teamId: team.id }));

  const offerAssessment = async (): Promise<void> => {
    setIsTicketOpen(false);
    const question = {
      title: `Assess ${athleteName} again?`,
      message: 'New ratings give the next season a starting point.',
      cancel: 'Not now',
    };
    const isAccepted = await ask(question, [{ value: true, title: 'Start assessment', kind: 'main' }]);
    if (isAccepted) router.replace({ pathname: '/assess', params: { athleteId } });
    else goBack();
  };
  return (
    <FormSheet form={form} title="End season" subtitle={team.hasName ? team.name : undefined} action="End season">
      {totals.gameCount > 0 && <Figures figures={getFigures(totals, isKeeper(athlete))} />}
      <DateField form={form} name="from" label="First day" />
      <SeasonEffects season={season} gameCount={totals.gameCount} />
      {isTicketOpen && <SeasonTicket season={season} onClose={() => void offerAssessment()} />}
    </FormSheet>
  );
}

export function EndSeasonScreen(): ReactNode {
  const { athleteId, teamId } = useLocalSearchParams<{ athleteId: string; teamId?: string }>();
  const athlete = useRecord('athlete', athleteId);
  const isParent = useIsParent();
  return athlete && isParent ? <EndSeasonForm athlete={athlete} teamId={teamId} /> : <NotFoundScreen />;
}
