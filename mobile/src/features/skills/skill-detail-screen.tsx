import { shortName } from '@cleatbook/domain/athletes/roster';
import { listCoachMarks } from '@cleatbook/domain/evaluations/marks';
import { findOpenGoal } from '@cleatbook/domain/goals/progress';
import { getSkillTimeline } from '@cleatbook/domain/notes/skill-timeline';
import { getSkillHint } from '@cleatbook/domain/skills/catalogue';
import { getRatingHistory } from '@cleatbook/domain/skills/ratings';
import { isSkillHidden } from '@cleatbook/domain/skills/visibility';
import { useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { GroupedList } from '@/components/page/grouped-list';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Page } from '@/components/page/page';
import { AddRow, Row } from '@/components/page/row';
import { Toggle } from '@/components/page/toggle';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { SkillDrills } from '@/features/training/skill-drills';
import { useToday } from '@/services/use-clock';
import { setSkillHidden } from './skill-actions';
import { SkillChart } from './skill-chart';
import { TimelineRow } from './timeline-row';

export function SkillDetailScreen(): ReactNode {
  const { athleteId, skillId } = useLocalSearchParams<{ athleteId: string; skillId: string }>();
  const session = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const skill = recordSet.get('skill', skillId);
  if (!skill || !recordSet.get('athlete', athleteId)) return <NotFoundScreen />;

  const athleteName = shortName(recordSet, athleteId);
  const history = getRatingHistory(recordSet, athleteId, skillId);
  const coachMarks = listCoachMarks(recordSet, athleteId, skillId);
  const goal = findOpenGoal(recordSet, athleteId, { skillId }, today);
  const openGoal = (): void => open('/goal', goal ? { id: goal.id } : { athleteId, skillId });
  const options = (
    <RowGroup>
      <Toggle
        title={`Hide for ${athleteName}`}
        isOn={isSkillHidden(recordSet, athleteId, skillId)}
        onChange={(isHidden) => setSkillHidden(session, athleteId, skillId, isHidden)}
      />
      {skill.isCustom && <Row title="Edit skill" onPress={() => open('/skill', { id: skillId, athleteId })} />}
    </RowGroup>
  );
  return (
    <Page
      title={skill.name}
      subtitle={athleteName}
      onBack={goBack}
      end={<Button shape="pill" title="Goal" onPress={openGoal} />}
    >
      <GroupedList
        groups={[{ key: 'history', title: 'History', items: getSkillTimeline(recordSet, athleteId, skill) }]}
        getKey={({ kind, id }) => `${kind}/${id}`}
        renderRow={(item) => <TimelineRow item={item} skill={skill} today={today} />}
        footer={options}
        action={{ title: 'Rate skill', onPress: () => open('/rating', { athleteId, skillId, from: 'history' }) }}
      >
        {history.length > 0 || coachMarks.length > 0 ? (
          <SkillChart
            skill={skill}
            history={history}
            coachMarks={coachMarks}
            goalStars={goal?.targetLevel}
            today={today}
          />
        ) : (
          <EmptyState icon={Star} title="Not rated yet" hint={getSkillHint(skillId)} />
        )}
        <SkillDrills athleteId={athleteId} skillId={skillId} />
        <AddRow title="Add note" onPress={() => open('/note', { athleteId, skillId })} />
      </GroupedList>
    </Page>
  );
}
