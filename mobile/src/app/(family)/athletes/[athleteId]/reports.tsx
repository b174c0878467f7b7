import { roster } from '@cleatbook/domain/athletes/roster';
import { paperHtml } from '@cleatbook/domain/reports/page';
import { coachesOf, recipientsOf } from '@cleatbook/domain/reports/recipients';
import { buildReport } from '@cleatbook/domain/reports/report';
import { plainText, shortText } from '@cleatbook/domain/reports/text';
import { useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useBusy } from '../../../../hooks/busy';
import { useToday } from '../../../../hooks/clock';
import { useServices, useSession } from '../../../../hooks/context';
import { useDashboard } from '../../../../hooks/dashboard';
import { open } from '../../../../hooks/navigation';
import { useBook, useIsParent, useRemove, useReplica } from '../../../../hooks/records';
import { rangeOf, type Span } from '../../../../screens/reports/RangePicker';
import { ReportsScreen } from '../../../../screens/reports/ReportsScreen';
import type { Weekly } from '../../../../screens/reports/WeeklySection';
import { almanac } from '../../../../screens/reports/wording';
import { sendNow } from '../../../../state/weekly-report';
import { showFailure, showToast } from '../../../../ui/Toast';

/** The server can finish a send between the two halves of a double tap. */
const DOUBLE_TAP_MS = 700;

interface AthleteRoute {
  setParams(params: { athleteId: string }): void;
}

function useWeekly(athleteId: string): Weekly {
  const session = useSession();
  const book = useBook();
  const [isSending, run] = useBusy();
  const send = (): void => {
    // This also ends any Undo, so that a coach or a game deleted a moment ago is gone from the server first.
    showToast('Sending the report');
    run(() => sendNow(session, athleteId).then(() => showToast('The report is on its way')));
  };
  return {
    schedule: book.get('reportSchedule', athleteId),
    recipients: recipientsOf(book, athleteId),
    isUnsent: useReplica(({ queue }) =>
      queue.some(({ record }) => record.recordType === 'reportSchedule' && record.id === athleteId),
    ),
    isSending,
    onEdit: () => open('/auto-report', { athleteId }),
    onSendNow: useDebouncedCallback(send, DOUBLE_TAP_MS, { leading: true, trailing: false }),
  };
}

export default function ReportsRoute(): ReactNode {
  const { athlete, summary } = useDashboard();
  const { sharing, composers, pdf } = useServices();
  const book = useBook();
  const today = useToday();
  const [span, setSpan] = useState<Span>(7);
  const [, run] = useBusy();
  const report = buildReport(book, athlete, rangeOf(span, today), almanac);
  const { title } = report;
  const athleteId = athlete.id;
  const tab = useNavigation<AthleteRoute & { getParent(): AthleteRoute }>();
  const showAthlete = (id: string): void => {
    for (const route of [tab, tab.getParent()]) route.setParams({ athleteId: id });
  };
  return (
    <ReportsScreen
      summary={summary}
      athletes={roster(book)}
      athleteId={athleteId}
      span={span}
      today={today}
      report={report}
      coaches={coachesOf(book, athleteId)}
      weekly={useWeekly(athleteId)}
      isParent={useIsParent()}
      onAthlete={showAthlete}
      onSpan={setSpan}
      onShare={() => void sharing.shareText(plainText(report), title).catch(showFailure)}
      onSharePdf={() => run(() => pdf.share({ title, html: paperHtml(report) }))}
      onMail={(to) => run(() => composers.mail({ to, subject: title, body: plainText(report) }))}
      onText={(to) => run(() => composers.text({ to, body: shortText(report) }))}
      onAddCoach={() => open('/coach', { athleteId })}
      onEditCoach={(id) => open('/coach', { id })}
      onDeleteCoach={useRemove('coachContact', 'Coach')}
      onOpenProfile={() => open('/player-profile', { athleteId })}
    />
  );
}
