import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { listCoaches } from '@cleatbook/domain/reports/recipients';
import type { Report } from '@cleatbook/domain/reports/report';
import { formatReportText } from '@cleatbook/domain/reports/text';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/page/card';
import { RoundButton } from '@/components/page/round-button';
import { AddRow, Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { useBusy } from '@/components/use-busy';
import { open } from '@/features/app/navigation';
import { useIsParent, useRecordSet, useRemove } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { describeCoach, formatTimetable } from './wording';

type Coach = ActiveRecord<'coachContact'>;

interface Props {
  athleteId: string;
  /** Switches the preview to the coach's team, and returns that report. */
  selectReport(coach: Coach): Report;
}

function CoachRow({
  coach,
  detail,
  selectReport,
}: Pick<Props, 'selectReport'> & { coach: Coach; detail: string }): ReactNode {
  const { id, name, email, phone } = coach;
  const { composers } = useServices();
  const isParent = useIsParent();
  const removeCoach = useRemove('coachContact', 'Coach');
  const [, run] = useBusy();
  const composeMail = (to: string): Promise<void> => {
    const report = selectReport(coach);
    return composers.mail({ to, subject: report.title, body: formatReportText(report) });
  };
  const composeText = (to: string): Promise<void> =>
    composers.text({ to, body: formatReportText(selectReport(coach)) });
  const buttons = (
    <>
      {!!email && <RoundButton icon={Mail} label={`Email ${name}`} onPress={() => run(() => composeMail(email))} />}
      {!!phone && (
        <RoundButton icon={MessageSquare} label={`Text ${name}`} onPress={() => run(() => composeText(phone))} />
      )}
    </>
  );
  if (!isParent) return <Row title={name} detail={detail} controls={buttons} />;
  return (
    <SwipeToDelete id={id} label={`Delete ${name}`} onDelete={() => removeCoach(id)}>
      <Row title={name} detail={detail} controls={buttons} onPress={() => open('/coach', { id })} />
    </SwipeToDelete>
  );
}

export function CoachSection({ athleteId, selectReport }: Props): ReactNode {
  const recordSet = useRecordSet();
  const isParent = useIsParent();
  const coaches = listCoaches(recordSet, athleteId);
  const schedule = recordSet.get('reportSchedule', athleteId);
  if (!isParent && coaches.length === 0) return null;
  return (
    <Section title="Coaches">
      <RowGroup>
        {coaches.map((coach) => (
          <CoachRow key={coach.id} coach={coach} detail={describeCoach(recordSet, coach)} selectReport={selectReport} />
        ))}
        <Row
          title="Auto-report"
          value={formatTimetable(schedule)}
          onPress={() => open(isParent && !schedule ? '/auto-report' : '/weekly-report', { athleteId })}
        />
        {isParent && <AddRow title="Add coach" onPress={() => open('/coach', { athleteId })} />}
      </RowGroup>
    </Section>
  );
}
