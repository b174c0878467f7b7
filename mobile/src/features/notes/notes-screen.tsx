import { shortName } from '@cleatbook/domain/athletes/roster';
import { getSeasonYear } from '@cleatbook/domain/games/seasons';
import { groupBy } from '@cleatbook/domain/lists';
import { formatSkillNames, listNotesAndEvaluations, type NoteOrEvaluation } from '@cleatbook/domain/notes/notes';
import { getRecordKey } from '@cleatbook/domain/records/registry';
import { useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/page/empty-state';
import { GroupedList } from '@/components/page/grouped-list';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Page } from '@/components/page/page';
import { RoundButton } from '@/components/page/round-button';
import { AddRow } from '@/components/page/row';
import { goBack, open } from '@/features/app/navigation';
import { EvaluationRow } from '@/features/evaluations/evaluation-rows';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { NoteRow } from './note-row';

/** All of an athlete's notes and coach evaluations, by season. */
export function NotesScreen(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const recordSet = useRecordSet();
  const today = useToday();
  if (!recordSet.get('athlete', athleteId)) return <NotFoundScreen />;

  const seasons = groupBy(listNotesAndEvaluations(recordSet, athleteId), ({ date }) => getSeasonYear(date).name);
  const renderRow = (record: NoteOrEvaluation): ReactNode =>
    record.recordType === 'note' ? (
      <NoteRow note={record} detail={formatSkillNames(recordSet, record.skillIds)} today={today} />
    ) : (
      <EvaluationRow evaluation={record} today={today} />
    );
  return (
    <Page
      title="Notes"
      subtitle={shortName(recordSet, athleteId)}
      onBack={goBack}
      end={<RoundButton icon={Search} label="Search" onPress={() => open('/search', { athleteId })} />}
    >
      <GroupedList<NoteOrEvaluation>
        groups={[...seasons].map(([title, items]) => ({ key: title, title, items }))}
        getKey={getRecordKey}
        renderRow={renderRow}
        empty={<EmptyState icon={NotebookPen} title="No notes yet" hint="Keep what a coach said, or what you saw." />}
        action={{ title: 'Add note', onPress: () => open('/note', { athleteId }) }}
      >
        <AddRow title="Add coach evaluation" onPress={() => open('/evaluation', { athleteId })} />
      </GroupedList>
    </Page>
  );
}
