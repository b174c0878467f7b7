import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ScrollBody } from '@/components/page/body';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { Text } from '@/components/text';
import { APP_VERSION } from '@/features/app/about';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { FamilySection } from '@/features/family/family-section';
import { PlayerSetting } from '@/features/home/player-setting';
import { UnsentClips } from '@/features/videos/unsent-clips';
import { AppSection } from './app-section';
import { DataSection } from './data-section';

export function SettingsScreen(): ReactNode {
  const { recordStore } = useSession();
  const rejectedCount = useStore(recordStore.state, ({ queue }) => queue.filter((entry) => entry.rejected).length);
  return (
    <Page title="Settings" onBack={goBack}>
      <ScrollBody>
        {rejectedCount > 0 && (
          <Notice
            isError
            text={`${pluralize(rejectedCount, 'change')} could not sync.`}
            action={{ title: 'Review', onPress: () => open('/rejected') }}
          />
        )}
        <UnsentClips />
        <PlayerSetting />
        <FamilySection />
        <AppSection />
        <DataSection />
        <Text variant="detail" tone="muted" centered>
          {APP_VERSION}
        </Text>
      </ScrollBody>
    </Page>
  );
}
