import { record } from '../../support/records';
import { advanceTime, flow, getElement, launchApp, navigate, press, runOnSecondPhone } from '../harness';

const TITLE = 'Make Rival United';
const FORM_PATH = '/auto-report?athleteId=sam';

async function toggleTitle(goalFields = {}) {
  const goal = record('goal', { title: TITLE, ...goalFields });
  const schedule = record('reportSchedule', { sharedGoalTitles: [TITLE] });
  await launchApp({ records: [record('athlete'), goal, schedule], path: FORM_PATH });
  await press(TITLE, { role: 'switch' });
  await press('Save settings');
}

flow('a concurrent edit of the list does not share a withheld goal title again', async () => {
  await toggleTitle();
  await runOnSecondPhone(({ records }) => records.save('reportSchedule', 'sam', { sharedGoalTitles: [TITLE, 'Run'] }));
  await advanceTime(6000);
  await navigate(FORM_PATH);
  expect(getElement(TITLE, { role: 'switch' })).not.toBeChecked();
});

flow('a withheld goal title can be shared again', async () => {
  await toggleTitle({ isTitleWithheld: true });
  await navigate(FORM_PATH);
  expect(getElement(TITLE, { role: 'switch' })).toBeChecked();
});
