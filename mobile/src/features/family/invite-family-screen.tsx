import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/page/body';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Page } from '@/components/page/page';
import { goBack } from '@/features/app/navigation';
import { useIsParent } from '@/features/records/use-records';
import { Invites } from './invites';

export function InviteFamilyScreen(): ReactNode {
  if (!useIsParent()) return <NotFoundScreen />;
  return (
    <Page title="Invite family" onClose={goBack}>
      <ScrollBody>
        <Invites />
      </ScrollBody>
    </Page>
  );
}
