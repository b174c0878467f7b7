import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { Summary } from '@cleatbook/domain/reports/summary';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/page/body';
import { RowGroup } from '@/components/page/card';
import { Choices } from '@/components/page/chip';
import { Notice } from '@/components/page/notice';
import { Row, AddRow } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { type CoachActions, CoachRow } from './coach-row';
import { PreviewCard } from './preview-card';
import { RangePicker, type Span } from './range-picker';
import { type Weekly, WeeklySection } from './weekly-section';

interface Props extends CoachActions {
  summary: ReactNode;
  athletes: readonly ActiveRecord<'athlete'>[];
  athleteId: string;
  span: Span;
  today: Day;
  report: Summary;
  coaches: readonly ActiveRecord<'coachContact'>[];
  weekly: Weekly;
  isParent: boolean;
  onAthlete(id: string): void;
  onSpan(span: Span): void;
  onShare(): void;
  onSharePdf(): void;
  onAddCoach(): void;
  onOpenProfile(): void;
}

export function ReportsScreen({
  summary,
  athletes,
  athleteId,
  span,
  today,
  report,
  coaches,
  weekly,
  isParent,
  ...on
}: Props): ReactNode {
  return (
    <ScrollBody action={{ title: 'Share', onPress: on.onShare }}>
      {summary}
      {!!weekly.schedule?.lastError && (
        <Notice icon={MailWarning} text="An auto-report did not go out. See why below." />
      )}
      {athletes.length > 1 && (
        <Choices
          isScrollable
          label="Athlete"
          options={athletes.map(({ id, name }) => ({ value: id, title: name }))}
          value={athleteId}
          onChange={on.onAthlete}
        />
      )}
      <RangePicker span={span} today={today} onChange={on.onSpan} />
      <PreviewCard summary={report} />
      {(isParent || coaches.length > 0) && (
        <Section title="Coaches">
          <RowGroup>
            {coaches.map((coach) => (
              <CoachRow
                key={coach.id}
                coach={coach}
                isParent={isParent}
                onMail={on.onMail}
                onText={on.onText}
                onEditCoach={on.onEditCoach}
                onDeleteCoach={on.onDeleteCoach}
              />
            ))}
            {isParent && <AddRow title="Add coach" onPress={on.onAddCoach} />}
          </RowGroup>
        </Section>
      )}
      <WeeklySection {...weekly} today={today} isParent={isParent} />
      <Section title="PDFs">
        <RowGroup>
          <Row title="This report" detail={report.dates} onPress={on.onSharePdf} />
          <Row title="Player profile" detail="For tryouts and recruiting" onPress={on.onOpenProfile} />
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}
