import type { ReactNode } from 'react';
import { ScrollBody } from '../../ui/Body';
import type { Action } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';

interface Props {
  title: string;
  hint: string;
  action: Action;
  children?: ReactNode;
}

/** Takes the place of the whole app, with the one thing that gets it going again. */
export function StoppedScreen({ action, children, ...words }: Props): ReactNode {
  return (
    <Page title="Cleatbook">
      <ScrollBody action={action}>
        <EmptyState {...words} />
        {children}
      </ScrollBody>
    </Page>
  );
}
