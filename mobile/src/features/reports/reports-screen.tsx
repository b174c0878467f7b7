import { roster } from '@cleatbook/domain/athletes/roster';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { listRows, type Report } from '@cleatbook/domain/reports/report';
import { createReportDocument } from '@cleatbook/domain/reports/report-html';
import { formatReportText } from '@cleatbook/domain/reports/text';
import { getCoachTeam, getTeam, listTeams } from '@cleatbook/domain/teams/teams';
import { useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { showFailure } from '@/components/overlay/toast';
import { ScrollBody } from '@/components/page/body';
import { RowGroup } from '@/components/page/card';
import { Choices } from '@/components/page/chip';
import { Notice } from '@/components/page/notice';
import { Row } from '@/components/page/row';
import { useBusy } from '@/components/use-busy';
import { open } from '@/features/app/navigation';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { useRecordSet } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import { CoachSection } from './coach-section';
import { RangePicker } from './range-picker';
import { buildPreview, DEFAULT_ROW_CHOICES, type ReportSpan } from './report-model';
import { ReportPaper } from './report-paper';
import { RowsPanel } from './rows-panel';
import { usePaperSize } from './use-paper-size';

interface AthleteRoute {
  setParams(params: { athleteId: string }): void;
}

function AthleteChoices({ athleteId }: { athleteId: string }): ReactNode {
  const athletes = roster(useRecordSet());
  const tab = useNavigation<AthleteRoute & { getParent(): AthleteRoute }>();
  if (athletes.length < 2) return null;
  const showAthlete = (id: string): void => {
    for (const route of [tab, tab.getParent()]) route.setParams({ athleteId: id });
  };
  const options = athletes.map(({ id, name }) => ({ value: id, title: name }));
  return <Choices isScrollable label="Athlete" options={options} value={athleteId} onChange={showAthlete} />;
}

function AthleteReports({ span, onSpanChange }: { span: ReportSpan; onSpanChange(span: ReportSpan): void }): ReactNode {
  const { athlete, summary } = useDashboard();
  const athleteId = athlete.id;
  const { sharing, pdf } = useServices();
  const recordSet = useRecordSet();
  const today = useToday();
  const [paperSize] = usePaperSize();
  const [isPrinting, runPrint] = useBusy();
  const [choices, setChoices] = useState(DEFAULT_ROW_CHOICES);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  // Until one is chosen, the team is the athlete's club. A choice with no `teamId` is all teams.
  const [teamChoice, setTeamChoice] = useState<{ teamId: string | undefined }>();
  const { teamId } = teamChoice ?? { teamId: getTeam(recordSet, { athleteId }, today).id };
  const teams = listTeams(recordSet, athleteId);
  const { report, fullReport } = buildPreview(recordSet, athlete, { span, today, teamId, choices });
  const omittedCount = listRows(fullReport).length - listRows(report).length;
  const lastError = recordSet.get('reportSchedule', athleteId)?.lastError;

  const selectReport = (coach: ActiveRecord<'coachContact'>): Report => {
    const coachTeamId = getCoachTeam(recordSet, coach).id;
    setTeamChoice({ teamId: coachTeamId });
    return buildPreview(recordSet, athlete, { span, today, teamId: coachTeamId, choices }).report;
  };
  const shareText = (): void => void sharing.shareText(formatReportText(report), report.title).catch(showFailure);
  const sharePdf = (): void => runPrint(() => pdf.share(createReportDocument(report, paperSize)));

  return (
    <>
      <ScrollBody action={{ title: 'Share', onPress: shareText }}>
        {summary}
        {!!lastError && (
          <Notice
            isError
            text={lastError}
            action={{ title: 'Open', onPress: () => open('/weekly-report', { athleteId }) }}
          />
        )}
        <AthleteChoices athleteId={athleteId} />
        <RangePicker span={span} today={today} onChange={onSpanChange} />
        {teams.length > 1 && (
          <Choices
            isScrollable
            label="Team"
            options={[
              ...teams.map(({ id, name }) => ({ value: id, title: name })),
              { value: undefined, title: 'All teams' },
            ]}
            value={teamId}
            onChange={(value) => setTeamChoice({ teamId: value })}
          />
        )}
        <ReportPaper report={report} />
        <RowGroup>
          <Row
            title="Choose rows"
            value={omittedCount > 0 ? `${omittedCount} left out` : undefined}
            onPress={() => setIsPanelOpen(true)}
          />
          <Row title="Share as PDF" isBusy={isPrinting} onPress={sharePdf} />
        </RowGroup>
        <CoachSection athleteId={athleteId} selectReport={selectReport} />
        <Row title="Player profile" onPress={() => open('/player-profile', { athleteId })} />
      </ScrollBody>
      {isPanelOpen && (
        <RowsPanel
          fullReport={fullReport}
          choices={choices}
          onChange={setChoices}
          onClose={() => setIsPanelOpen(false)}
        />
      )}
    </>
  );
}

export function ReportsScreen(): ReactNode {
  const [span, setSpan] = useState<ReportSpan>(7);
  // The key keeps one child's sharing choices from applying to a sibling.
  return <AthleteReports key={useDashboard().athlete.id} span={span} onSpanChange={setSpan} />;
}
