import { shortName } from '@cleatbook/domain/athletes/roster';
import { type HomeContext, type HomeRow, URGENCY } from '../home-row';
import { findOwnAthlete } from '../own-athlete';
import { createPostponeAction, isPostponed } from '../postpone';

export const PLAYER_QUESTION_ID = 'which-player';

export function isAskingForPlayer(context: Omit<HomeContext, 'now'>): boolean {
  const { recordSet, memberId, hasSynced, athletes } = context;
  const isUnanswered = recordSet.get('member', memberId)?.role === 'athlete' && !findOwnAthlete(recordSet, memberId);
  return isUnanswered && hasSynced && athletes.length > 0 && !isPostponed(context, PLAYER_QUESTION_ID);
}

/** The answers to "Which player are you?". The athlete with the member's own name is selected. */
export function getPlayerAnswerRows(context: HomeContext): HomeRow[] {
  const { recordSet, memberId, athletes } = context;
  const memberName = recordSet.get('member', memberId)?.displayName.toLowerCase();
  return athletes.map((athlete) => {
    const title = shortName(recordSet, athlete.id);
    const hasMemberName = [title, athlete.name].some((name) => name.toLowerCase() === memberName);
    return {
      id: `${PLAYER_QUESTION_ID}:${athlete.id}`,
      urgency: hasMemberName ? URGENCY.setup : URGENCY.suggested,
      title,
      value: athlete.jerseyNumber == null ? undefined : `#${athlete.jerseyNumber}`,
      details: [{ facts: [athlete.position, `Born ${athlete.birthYear}`] }],
      action: {
        title: 'That’s me',
        run: ({ session, runUndoable }) =>
          runUndoable(`This is ${title}’s phone`, () =>
            session.records.save('member', memberId, { athleteId: athlete.id }),
          ),
      },
      sideAction: createPostponeAction(context, PLAYER_QUESTION_ID),
    };
  });
}
