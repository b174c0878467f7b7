import { shortName } from '@cleatbook/domain/athletes/roster';
import { type EndedSeason, listEndedSeasons } from '@cleatbook/domain/teams/seasons';
import { listTeams, type Team } from '@cleatbook/domain/teams/teams';
import { pluralize } from '@cleatbook/domain/words';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollBody } from '@/components/page/body';
import { RowGroup } from '@/components/page/card';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Page } from '@/components/page/page';
import { AddRow, Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { useSession } from '@/features/app/context';
import { goBack } from '@/features/app/navigation';
import { useRecordSet, useRemove } from '@/features/records/use-records';
import { SeasonTicket } from './season-ticket';
import { addTeam, canDeleteTeam, countTeamGames, renameTeam } from './team-actions';
import { TeamNamePanel } from './team-name-panel';
import { formatSeasonDates } from './wording';

export function TeamsScreen(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const session = useSession();
  const recordSet = useRecordSet();
  const removeTeam = useRemove('team', 'Team');
  const removeSeason = useRemove('season', 'Season');
  const [isAdding, setIsAdding] = useState(false);
  const [editedTeam, setEditedTeam] = useState<Team>();
  const [ticketSeason, setTicketSeason] = useState<EndedSeason>();
  if (!recordSet.get('athlete', athleteId)) return <NotFoundScreen />;
  const seasons = listEndedSeasons(recordSet, athleteId);

  const renderTeam = (team: Team): ReactNode => {
    const detail = pluralize(countTeamGames(recordSet, athleteId, team.id), 'game');
    const row = <Row key={team.id} title={team.name} detail={detail} onPress={() => setEditedTeam(team)} />;
    if (!canDeleteTeam(recordSet, athleteId, team)) return row;
    return (
      <SwipeToDelete key={team.id} id={team.id} label={`Delete ${team.name}`} onDelete={() => removeTeam(team.id)}>
        {row}
      </SwipeToDelete>
    );
  };
  const renderSeason = (season: EndedSeason): ReactNode => (
    <SwipeToDelete
      key={season.id}
      id={season.id}
      label={`Delete the season ${formatSeasonDates(season)}`}
      onDelete={() => removeSeason(season.id)}
    >
      <Row title={season.team.name} detail={formatSeasonDates(season)} onPress={() => setTicketSeason(season)} />
    </SwipeToDelete>
  );
  return (
    <Page title="Teams and seasons" subtitle={shortName(recordSet, athleteId)} onBack={goBack}>
      <ScrollBody>
        <RowGroup>
          {listTeams(recordSet, athleteId).map(renderTeam)}
          <AddRow title="Add team" onPress={() => setIsAdding(true)} />
        </RowGroup>
        {seasons.length > 0 && (
          <Section title="Season tickets">
            <RowGroup>{seasons.map(renderSeason)}</RowGroup>
          </Section>
        )}
      </ScrollBody>
      {isAdding && (
        <TeamNamePanel
          title="New team"
          onSave={(name) => addTeam(session, athleteId, name)}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedTeam && (
        <TeamNamePanel
          title="Rename team"
          initialName={editedTeam.name}
          onSave={(name) => renameTeam(session, athleteId, editedTeam.id, name)}
          onClose={() => setEditedTeam(undefined)}
        />
      )}
      {ticketSeason && <SeasonTicket season={ticketSeason} onClose={() => setTicketSeason(undefined)} />}
    </Page>
  );
}
