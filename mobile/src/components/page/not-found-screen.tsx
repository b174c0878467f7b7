import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ScrollBody } from './body';
import { EmptyState } from './empty-state';
import { goBack } from './go-back';
import { Page } from './page';

/** What a link to a deleted record, or to no page, shows. */
export function NotFoundScreen(): ReactNode {
  return (
    <Page title="Not here" onBack={goBack}>
      <ScrollBody action={{ title: 'Go back', onPress: goBack }}>
        <EmptyState
          icon={SearchX}
          title="Nothing to show"
          hint="It may have been deleted, or it has not reached this phone yet."
        />
      </ScrollBody>
    </Page>
  );
}
