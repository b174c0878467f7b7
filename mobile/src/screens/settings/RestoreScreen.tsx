import { nounFor } from '@cleatbook/domain/backup/nouns';
import type { RestorePlan } from '@cleatbook/domain/backup/restore';
import { dayOf } from '@cleatbook/domain/days';
import { capitalized } from '@cleatbook/domain/words';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '../../ui/Body';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { fullDate } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { layout } from '../../ui/theme';
import { Facts } from './Facts';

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
      <Row isCard icon={FileText} title={fileName} detail={`Exported ${fullDate(dayOf(Date.parse(exportedAt)))}`} />
      {plan.records.length === 0 ? (
        <EmptyState title="Nothing to Bring Back" hint="Your family already has all of this, or something newer." />
      ) : (
        <Section isMinor title="Coming Back">
          <Card>
            <Facts
              facts={plan.counts.map(({ type, count }) => ({
                label: capitalized(nounFor(type, 2)),
                text: String(count),
              }))}
            />
          </Card>
        </Section>
      )}
      <View style={layout.cards}>
        {plan.notes.map((note) => (
          <Notice key={note} text={note} />
        ))}
      </View>
    </>
  );
}

export function RestoreScreen({ preview, problem, isBusy, onChoose, onRestore, onClose }: Props): ReactNode {
  const action = preview?.plan.records.length
    ? { title: 'Restore', onPress: onRestore }
    : { title: 'Choose File', onPress: onChoose };
  return (
    <Page title="Restore" onClose={onClose}>
      <ScrollBody action={{ ...action, isBusy }}>
        {problem !== undefined && <Notice isError text={`${problem} Nothing was changed.`} />}
        {preview ? (
          <Preview {...preview} />
        ) : (
          <EmptyState
            title="Pick a Cleatbook Export"
            hint="You see what would come back before anything changes. Nothing newer is overwritten, and nothing is doubled."
          />
        )}
      </ScrollBody>
    </Page>
  );
}
