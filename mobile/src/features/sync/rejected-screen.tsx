import { typedIn } from '@cleatbook/domain/family/rejected';
import { getNoun, getRecordKey } from '@cleatbook/domain/records/registry';
import { capitalized } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import type { Entry } from '@/store/record-store';
import { ListBody } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { Card } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { Page } from '@/components/page/page';
import { Section } from '@/components/page/section';
import { Text } from '@/components/text';
import { Facts } from '@/features/settings/facts';

interface Props {
  entries: readonly Entry[];
  /** Opens the change's form, if it has one. */
  fixFor(entry: Entry): (() => void) | undefined;
  onRetry(entry: Entry): void;
  onDrop(entry: Entry): void;
  onBack(): void;
}

export function RejectedScreen({ entries, fixFor, onRetry, onDrop, onBack }: Props): ReactNode {
  const render = (entry: Entry): ReactNode => {
    const { record, server, rejected } = entry;
    const fix = fixFor(entry);
    return (
      <Card>
        <Section isMinor title={capitalized(`${record.deleted ? 'deleted ' : ''}${getNoun(record.recordType)}`)}>
          <Text tone="red">{rejected}</Text>
          <Facts facts={typedIn(record.deleted ? (server ?? record) : record)} />
          {fix && <Button title="Fix" onPress={fix} />}
          <Button title="Try Again" onPress={() => onRetry(entry)} />
          <Button kind="danger" title="Drop Change" onPress={() => onDrop(entry)} />
        </Section>
      </Card>
    );
  };
  return (
    <Page title="Needs a Fix" subtitle="Changes that could not sync" onBack={onBack}>
      <ListBody
        items={entries}
        keyOf={({ record }) => getRecordKey(record)}
        render={render}
        empty={<EmptyState title="Nothing to Fix" hint="No change is stuck on this phone." />}
      />
    </Page>
  );
}
