import type { ReactNode } from 'react';
import { ScrollBody } from '../../ui/Body';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';

export function UnreadableScreen({ reason, onRetry }: { reason: string; onRetry(): void }): ReactNode {
  return (
    <Page title="Cleatbook">
      <ScrollBody action={{ title: 'Try Again', onPress: onRetry }}>
        <EmptyState title="Can’t Open Your Data" hint={reason} />
      </ScrollBody>
    </Page>
  );
}
