import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/page/body';
import type { Action } from '@/components/page/button';
import { EmptyState } from '@/components/page/empty-state';
import type { Glyph } from '@/components/icon';
import { Page } from '@/components/page/page';

interface Props {
  icon: Glyph;
  title: string;
  hint: string;
  action: Action;
  children?: ReactNode;
}

/** Takes the place of the whole app, with the one thing that gets it going again. */
export function StoppedScreen({ action, children, ...message }: Props): ReactNode {
  return (
    <Page title="Cleatbook">
      <ScrollBody action={action}>
        <EmptyState {...message} />
        {children}
      </ScrollBody>
    </Page>
  );
}
