import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { Recipient } from '@cleatbook/domain/reports/recipients';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/page/card';
import { Notice } from '@/components/page/notice';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { Text } from '@/components/text';
import { momentLine, weeklyLine } from './wording';

export interface Weekly {
  schedule: ActiveRecord<'reportSchedule'> | undefined;
  recipients: readonly Recipient[];
  /** The server has yet to hear of the latest settings. */
  isUnsent: boolean;
  isSending: boolean;
  onEdit(): void;
  onSendNow(): void;
}

type Props = Weekly & { today: Day; isParent: boolean };

export function WeeklySection({
  schedule,
  recipients,
  isUnsent,
  isSending,
  today,
  isParent,
  onEdit,
  onSendNow,
}: Props): ReactNode {
  const names = [...new Set(recipients.map(({ coach }) => coach))].map(({ name }) => name).join(', ');
  const { enabled, nextSendAt, lastSentAt, lastError } = schedule ?? {};
  const nobody = enabled ? 'No coach gets it now' : 'It can send coaches the report every week';
  return (
    <Section title="Auto-report">
      <RowGroup>
        <Row
          title={schedule?.enabled ? weeklyLine(schedule) : 'Auto-report is off'}
          detail={names ? `To ${names}` : nobody}
          detailTone={enabled && !names ? 'red' : 'muted'}
          onPress={isParent ? onEdit : undefined}
        />
        {(enabled || !!nextSendAt) && (
          <Row title="Next send" value={nextSendAt && !isUnsent ? momentLine(nextSendAt, today) : 'Waiting to sync'} />
        )}
        {schedule && <Row title="Last send" value={lastSentAt ? momentLine(lastSentAt, today) : 'None yet'} />}
        {isParent && names !== '' && <Row title="Send now" tone="orange" isBusy={isSending} onPress={onSendNow} />}
      </RowGroup>
      {!!lastError && <Notice isError text={lastError} />}
      {!isParent && (
        <Text variant="detail" tone="muted">
          Only a parent can change coaches and auto-reports.
        </Text>
      )}
    </Section>
  );
}
