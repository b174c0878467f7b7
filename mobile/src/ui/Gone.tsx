import type { ReactNode } from 'react';
import { goBack } from '../hooks/navigation';
import { ScrollBody } from './Body';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

/** What a link to a deleted record, or to no page, shows. */
export function Gone(): ReactNode {
  return (
    <Page title="Not Here" onBack={goBack}>
      <ScrollBody action={{ title: 'Go Back', onPress: goBack }}>
        <EmptyState title="Nothing to Show" hint="It may have been deleted, or it has not reached this phone yet." />
      </ScrollBody>
    </Page>
  );
}
