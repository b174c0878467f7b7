import type { Day } from '@cleatbook/domain/days';
import type { Live } from '@cleatbook/domain/records/registry';
import type { Summary } from '@cleatbook/domain/reports/summary';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Choices } from '../../ui/Chip';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { type CoachActions, CoachCard } from './CoachCard';
import { PreviewCard } from './PreviewCard';
import { RangePicker, type Span } from './RangePicker';
import { type Weekly, WeeklySection } from './WeeklySection';

interface Props extends CoachActions {
  summary: ReactNode;
  athletes: readonly Live<'athlete'>[];
  athleteId: string;
  span: Span;
  today: Day;
  report: Summary;
  coaches: readonly Live<'coachContact'>[];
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
