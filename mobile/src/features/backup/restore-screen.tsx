import { getNoun } from '@cleatbook/domain/records/registry';
import type { RestorePlan } from '@cleatbook/domain/backup/restore';
import { toDay } from '@cleatbook/domain/days';
import { capitalized } from '@cleatbook/domain/words';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/page/body';
import { EmptyState } from '@/components/page/empty-state';
import { fullDate } from '@/components/format';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { RowGroup } from '@/components/page/card';
import { ValueChip } from '@/components/page/value-chip';

interface Props {
  preview: { fileName: string; exportedAt: string; plan: RestorePlan } | undefined;
  /** Why the chosen file cannot be used. */
  problem: string | undefined;
  isBusy: boolean;
  onChoose(): void;
  onRestore(): void;
  onClose(): void;
}

function Preview({ fileName, exportedAt, plan }: NonNullable<Props['preview']>): ReactNode {
  return (
    <>
      <Row title={fileName} detail={`Exported ${fullDate(toDay(Date.parse(exportedAt)))}`} />
      {plan.records.length === 0 ? (
        <EmptyState title="Nothing to bring back" hint="Your family already has all of this, or something newer." />
      ) : (
        <Section title="Coming back">
          <RowGroup>
            {plan.counts.map(({ type, count }) => (
              <Row key={type} title={capitalized(getNoun(type, 2))} end={<ValueChip value={count} />} />
            ))}
          </RowGroup>
        </Section>
      )}
      {plan.notes.map((note) => (
        <Notice key={note} text={note} />
      ))}
    </>
  );
}

export function RestoreScreen({ preview, problem, isBusy, onChoose, onRestore, onClose }: Props): ReactNode {
  const action = preview?.plan.records.length
    ? { title: 'Restore', onPress: onRestore }
    : { title: 'Choose file', onPress: onChoose };
  return (
    <Page title="Restore" onClose={onClose}>
      <ScrollBody action={{ ...action, isBusy }}>
        {problem !== undefined && <Notice isError text={`${problem} Nothing was changed.`} />}
        {preview ? (
          <Preview {...preview} />
        ) : (
          <EmptyState
            icon={FileText}
            title="Pick a Cleatbook export"
            hint="You see what would come back before anything changes. Nothing newer is overwritten, and nothing is doubled."
          />
        )}
      </ScrollBody>
    </Page>
  );
}
