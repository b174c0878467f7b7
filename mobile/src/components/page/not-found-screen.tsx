import type { ReactNode } from 'react';
import { ScrollBody } from './body';
import { EmptyState } from './empty-state';
import { goBack } from './go-back';
import { Page } from './page';

/** What a link to a deleted record, or to no page, shows. */
export function NotFoundScreen(): ReactNode {
  return (
    <Page title="Not Here" onBack={goBack}>
      <ScrollBody action={{ title: 'Go Back', onPress: goBack }}>
        <EmptyState title="Nothing to Show" hint="It may have been deleted, or it has not reached this phone yet." />
      </ScrollBody>
    </Page>
  );
}
