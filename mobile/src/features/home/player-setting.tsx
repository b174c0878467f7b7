import { roster, shortName } from '@cleatbook/domain/athletes/roster';
import { LAST_DAY } from '@cleatbook/domain/schedule/occurrences';
import type { ReactNode } from 'react';
import { ask } from '@/components/overlay/dialog';
import { showFailure } from '@/components/overlay/toast';
import { Row } from '@/components/page/row';
import { useSession } from '@/features/app/context';
import { useRecordSet } from '@/features/records/use-records';
import { POSTPONED_ROWS } from '@/store/settings/home';
import { findOwnAthlete } from './own-athlete';
import { PLAYER_QUESTION_ID } from './sources/player-question';

/** The row of Settings in which an athlete member changes which player they are. */
export function PlayerSetting(): ReactNode {
  const { memberId, records, settings } = useSession();
  const recordSet = useRecordSet();
  const athletes = roster(recordSet);
  if (recordSet.get('member', memberId)?.role !== 'athlete' || athletes.length === 0) return null;

  const ownAthlete = findOwnAthlete(recordSet, memberId);
  const choosePlayer = async (): Promise<void> => {
    const athleteId = await ask<string | null>({ title: 'Which player are you?' }, [
      ...athletes.map(({ id, name }) => ({ value: id, title: name })),
      { value: null, title: 'None of these' },
    ]);
    if (athleteId === undefined) return;
    if (athleteId === null) settings.update(POSTPONED_ROWS, (rows) => ({ ...rows, [PLAYER_QUESTION_ID]: LAST_DAY }));
    records.save('member', memberId, { athleteId });
  };
  return (
    <Row
      title="Which player are you?"
      value={ownAthlete ? shortName(recordSet, ownAthlete.id) : 'None'}
      onPress={() => void choosePlayer().catch(showFailure)}
    />
  );
}
