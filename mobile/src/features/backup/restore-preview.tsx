import type { RestorePlan } from '@cleatbook/domain/backup/restore';
import { getNoun } from '@cleatbook/domain/records/registry';
import { capitalized } from '@cleatbook/domain/words';
import { memo, type ReactNode } from 'react';
import { RowGroup } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { Notice } from '@/components/page/notice';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { ValueChip } from '@/components/page/value-chip';

/** Memoized, because its screen renders at each step of the progress. */
export const RestorePreview = memo(function RestorePreview({ plan }: { plan: RestorePlan }): ReactNode {
  return (
    <>
      {plan.notes.map((note) => (
        <Notice key={note} text={note} />
      ))}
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
    </>
  );
});
