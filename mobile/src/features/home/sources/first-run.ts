import { shiftDay } from '@cleatbook/domain/days';
import { IS_RECOVERY_KEY_UNSAVED } from '@/store/settings/home';
import { type HomeCommands, type HomeContext, type HomeRow, URGENCY } from '../home-row';
import { createPostponeAction, isPostponed } from '../postpone';

type SetupStep = Omit<HomeRow, 'urgency'> & { urgency?: number };

/** For this many days after an athlete was added, the setup steps come before a home session. */
const SETUP_DAYS = 7;

function getAssessmentSteps({ athletes, recordSet, today }: HomeContext): SetupStep[] {
  return athletes
    .filter(({ id }) => recordSet.listRecent('skillRating', id, today).length === 0)
    .map(({ id: athleteId }) => ({
      id: `first-assessment:${athleteId}`,
      athleteId,
      collapseGroup: 'setup',
      title: 'First assessment',
      details: [{ facts: ['8 skills'], value: '1 min' }],
      action: { title: 'Start', run: ({ open }) => open('/assess', { athleteId, set: 'starter' }) },
    }));
}

async function addCalendar({ chooseAthlete, open }: HomeCommands): Promise<void> {
  const athleteId = await chooseAthlete('Whose calendar?');
  if (athleteId) open('/add-calendar', { athleteId });
}

function getCalendarSteps({ recordSet }: HomeContext): SetupStep[] {
  if (recordSet.list('calendarFeed').length > 0) return [];
  return [
    {
      id: 'club-calendar',
      collapseGroup: 'setup',
      title: 'Add club calendar',
      details: [{ facts: ['Link or file'] }],
      action: { title: 'Open', run: addCalendar },
    },
  ];
}

/** The key is a family's only way back in, so putting this step off lasts until the next day. */
function getRecoveryKeySteps(context: HomeContext): SetupStep[] {
  const { recordSet, familyId, getSetting, today } = context;
  const isKeyRevoked = recordSet.get('family', familyId)?.hasRecoveryKey === false;
  if (!isKeyRevoked && !getSetting(IS_RECOVERY_KEY_UNSAVED)) return [];
  const id = isKeyRevoked ? 'new-recovery-key' : 'recovery-key';
  return [
    {
      id,
      urgency: URGENCY.setup,
      title: 'Save recovery key',
      details: [{ facts: [isKeyRevoked ? 'The old key stopped working' : 'For a lost phone'] }],
      action: { title: 'Open', run: ({ open }) => open('/recovery-key') },
      sideAction: createPostponeAction(context, id, shiftDay(today, 1)),
    },
  ];
}

function getInviteSteps({ recordSet }: HomeContext): SetupStep[] {
  if (recordSet.list('member').length > 1) return [];
  return [
    {
      id: 'invite',
      collapseGroup: 'setup',
      title: 'Invite family',
      details: [{ facts: ['Parent or athlete'] }],
      action: { title: 'Open', run: ({ open }) => open('/invites') },
    },
  ];
}

/** Once the family has an athlete, offers each setup step until it is done or put off. */
export function getFirstRunRows(context: HomeContext): HomeRow[] {
  if (!context.hasSynced || context.athletes.length === 0) return [];
  const parentSteps = context.isParent ? [getCalendarSteps, getRecoveryKeySteps, getInviteSteps] : [];
  const cutoffDay = shiftDay(context.today, -SETUP_DAYS);
  const isSetupOver = context.athletes.every(({ createdAt }) => !!createdAt && createdAt < cutoffDay);
  const urgency = isSetupOver ? URGENCY.optional : URGENCY.setup;
  return [getAssessmentSteps, ...parentSteps]
    .flatMap((getSteps) => getSteps(context))
    .filter(({ id }) => !isPostponed(context, id))
    .map((step) => ({ urgency, sideAction: createPostponeAction(context, step.id), ...step }));
}
