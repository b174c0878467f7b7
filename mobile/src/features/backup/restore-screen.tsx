import { getNoun } from '@cleatbook/domain/records/registry';
import type { RestorePlan } from '@cleatbook/domain/backup/restore';
import { toDay } from '@cleatbook/domain/days';
import { capitalized } from '@cleatbook/domain/words';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '@/components/page/body';
import { Card } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { fullDate } from '@/components/format';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { layout } from '@/theme/tokens';
import { Facts } from '@/features/settings/facts';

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
      <Row isCard icon={FileText} title={fileName} detail={`Exported ${fullDate(toDay(Date.parse(exportedAt)))}`} />
      {plan.records.length === 0 ? (
        <EmptyState title="Nothing to Bring Back" hint="Your family already has all of this, or something newer." />
      ) : (
        <Section isMinor title="Coming Back">
          <Card>
            <Facts
              facts={plan.counts.map(({ type, count }) => ({
                label: capitalized(getNoun(type, 2)),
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
