import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { Summary } from '@cleatbook/domain/reports/summary';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { Choices } from '@/components/page/chip';
import { Notice } from '@/components/page/notice';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { type CoachActions, CoachCard } from './coach-card';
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
      <View style={layout.lines}>
        {athletes.length > 1 && (
          <Choices
            label="Athlete"
            options={athletes.map(({ id, name }) => ({ value: id, title: name }))}
            value={athleteId}
            onChange={on.onAthlete}
          />
        )}
        <View style={layout.cards}>
          <RangePicker span={span} today={today} onChange={on.onSpan} />
          <PreviewCard summary={report} />
        </View>
      </View>
      <Section
        isMinor
        title="Coaches"
        end={isParent && <Button shape="pill" icon={Plus} title="Add Coach" onPress={on.onAddCoach} />}
      >
        {coaches.length === 0 && <Text tone="muted">No coaches yet. With one here, a report is one tap away.</Text>}
        {coaches.map((coach) => (
          <CoachCard
            key={coach.id}
            coach={coach}
            isParent={isParent}
            onMail={on.onMail}
            onText={on.onText}
            onEditCoach={on.onEditCoach}
            onDeleteCoach={on.onDeleteCoach}
          />
        ))}
      </Section>
      <WeeklySection {...weekly} today={today} isParent={isParent} />
      <Section isMinor title="PDFs">
        <RowGroup>
          <Row icon={FileText} title="This Report" detail={report.dates} onPress={on.onSharePdf} />
          <Row icon={IdCard} title="Player Profile" detail="For tryouts and recruiting" onPress={on.onOpenProfile} />
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}
