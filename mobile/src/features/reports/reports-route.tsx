import { roster } from '@cleatbook/domain/athletes/roster';
import { paperHtml } from '@cleatbook/domain/reports/page';
import { coachesOf, recipientsOf } from '@cleatbook/domain/reports/recipients';
import { buildReport } from '@cleatbook/domain/reports/report';
import { plainText, shortText } from '@cleatbook/domain/reports/text';
import { useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useBusy } from '@/components/use-busy';
import { useToday } from '@/features/app/use-clock';
import { useServices, useSession } from '@/features/app/context';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { open } from '@/features/app/navigation';
import { useRecordSet, useIsParent, useRemove, useRecordStore } from '@/features/records/use-records';
import { rangeOf, type Span } from './range-picker';
import { ReportsScreen } from './reports-screen';
import type { Weekly } from './weekly-section';
import { almanac } from './wording';
import { sendNow } from '@/store/weekly-report';
import { showFailure, showToast } from '@/components/overlay/toast';

/** The server can finish a send between the two halves of a double tap. */
const DOUBLE_TAP_MS = 700;

interface AthleteRoute {
  setParams(params: { athleteId: string }): void;
}

function useWeekly(athleteId: string): Weekly {
  const session = useSession();
  const recordSet = useRecordSet();
  const [isSending, run] = useBusy();
  const send = (): void => {
    // This also ends any Undo, so that a coach or a game deleted a moment ago is gone from the server first.
    showToast('Sending the report');
    run(() => sendNow(session, athleteId).then(() => showToast('The report is on its way')));
  };
  return {
    schedule: recordSet.get('reportSchedule', athleteId),
    recipients: recipientsOf(recordSet, athleteId),
    isUnsent: useRecordStore(({ queue }) =>
      queue.some(({ record }) => record.recordType === 'reportSchedule' && record.id === athleteId),
    ),
    isSending,
    onEdit: () => open('/auto-report', { athleteId }),
    onSendNow: useDebouncedCallback(send, DOUBLE_TAP_MS, { leading: true, trailing: false }),
  };
}

export function ReportsRoute(): ReactNode {
  const { athlete, summary } = useDashboard();
  const { sharing, composers, pdf } = useServices();
  const recordSet = useRecordSet();
  const today = useToday();
  const [span, setSpan] = useState<Span>(7);
  const [, run] = useBusy();
  const report = buildReport(recordSet, athlete, rangeOf(span, today), almanac);
  const { title } = report;
  const athleteId = athlete.id;
  const tab = useNavigation<AthleteRoute & { getParent(): AthleteRoute }>();
  const showAthlete = (id: string): void => {
    for (const route of [tab, tab.getParent()]) route.setParams({ athleteId: id });
  };
  return (
    <ReportsScreen
      summary={summary}
      athletes={roster(recordSet)}
      athleteId={athleteId}
      span={span}
      today={today}
      report={report}
      coaches={coachesOf(recordSet, athleteId)}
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
