import { shortName } from '@cleatbook/domain/athletes/roster';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { getReplyAddress, listRecipients } from '@cleatbook/domain/reports/recipients';
import { useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { showToast } from '@/components/overlay/toast';
import { ScrollBody } from '@/components/page/body';
import type { Action } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { useBusy } from '@/components/use-busy';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { useIsParent, useRecord, useRecordSet, useRecordStore } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { sendReportNow } from './auto-report-actions';
import { ReplyNotice } from './reply-notice';
import { listWeeklyPreviews } from './report-model';
import { ReportPaper } from './report-paper';
import { formatSendTime, formatTimetable } from './wording';

/** The server can finish a send between the two halves of a double tap. */
const DOUBLE_TAP_MS = 700;

function ScheduleRows({ athleteId }: { athleteId: string }): ReactNode {
  const schedule = useRecord('reportSchedule', athleteId);
  const today = useToday();
  const isParent = useIsParent();
  const isUnsynced = useRecordStore(({ queue }) =>
    queue.some(({ record }) => record.recordType === 'reportSchedule' && record.id === athleteId),
  );
  const { enabled, nextSendAt, lastSentAt } = schedule ?? {};
  const replyAddress = getReplyAddress(schedule);
  return (
    <RowGroup>
      <Row
        title="Auto-report"
        value={formatTimetable(schedule)}
        onPress={isParent ? () => open('/auto-report', { athleteId }) : undefined}
      />
      {(enabled || !!nextSendAt) && (
        <Row
          title="Next send"
          value={nextSendAt && !isUnsynced ? formatSendTime(nextSendAt, today) : 'Waiting to sync'}
        />
      )}
      {!!lastSentAt && <Row title="Last send" value={formatSendTime(lastSentAt, today)} />}
      {!!replyAddress && <Row title="Replies go to" value={replyAddress} />}
    </RowGroup>
  );
}

function WeeklyReport({ athlete }: { athlete: ActiveRecord<'athlete'> }): ReactNode {
  const session = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const isParent = useIsParent();
  const [isSending, run] = useBusy();
  const schedule = recordSet.get('reportSchedule', athlete.id);
  const previews = listWeeklyPreviews(recordSet, athlete, today);
  const hasRecipients = listRecipients(recordSet, athlete.id).length > 0;

  const startSending = (coaches: readonly { id: string }[]): void => {
    // This also ends any Undo, so that a coach or a game deleted a moment ago is gone from the server first.
    showToast('Sending the report');
    const request = { day: today, coachIds: [...new Set(coaches.map(({ id }) => id))] };
    run(() => sendReportNow(session, athlete.id, request).then(() => showToast('The report is on its way')));
  };
  const sendTo = useDebouncedCallback(startSending, DOUBLE_TAP_MS, { leading: true, trailing: false });
  const getMainAction = (): Action | undefined => {
    if (!hasRecipients)
      return { title: 'Choose coaches', onPress: () => open('/auto-report', { athleteId: athlete.id }) };
    if (previews.length === 0) return undefined;
    return { title: 'Send now', isBusy: isSending, onPress: () => sendTo(previews.flatMap(({ coaches }) => coaches)) };
  };

  return (
    <Page title="Weekly report" subtitle={shortName(recordSet, athlete.id)} onBack={goBack}>
      <ScrollBody action={isParent ? getMainAction() : undefined}>
        {!!schedule?.lastError && <Notice isError text={schedule.lastError} />}
        {isParent && schedule && <ReplyNotice schedule={schedule} />}
        <ScheduleRows athleteId={athlete.id} />
        {previews.map(({ coaches, report }, index) => {
          const names = coaches.map(({ name }) => name).join(', ');
          return (
            <Section key={index} title={`To ${names}`}>
              <ReportPaper report={report} />
              {isParent && previews.length > 1 && (
                <Row title={`Send only to ${names}`} tone="orange" onPress={() => sendTo(coaches)} />
              )}
            </Section>
          );
        })}
        {!hasRecipients && (
          <EmptyState icon={Send} title="No coach gets it now" hint="Choose who gets an email about each week." />
        )}
        {hasRecipients && previews.length === 0 && (
          <EmptyState
            icon={Send}
            title="Nothing new to send"
            hint="A week with no workout, game, rating or best sends nothing."
          />
        )}
      </ScrollBody>
    </Page>
  );
}

export function WeeklyReportScreen(): ReactNode {
  const athlete = useRecord('athlete', useLocalSearchParams<{ athleteId: string }>().athleteId);
  return athlete ? <WeeklyReport athlete={athlete} /> : <NotFoundScreen />;
}
