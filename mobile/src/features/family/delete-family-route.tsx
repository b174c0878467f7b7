import type { ReactNode } from 'react';
import { useSessionManager, useSession } from '@/features/app/context';
import { useExport } from '@/features/backup/use-export';
import { goBack, stay } from '@/features/app/navigation';
import { useFamily } from '@/features/records/use-records';
import { DeleteFamilyForm } from './delete-family-form';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function DeleteFamilyRoute(): ReactNode {
  const phone = useSessionManager();
  const session = useSession();
  const family = useFamily();
  const exporting = useExport();
  if (!family) return <NotFoundScreen />;
  return (
    <DeleteFamilyForm
      familyName={family.name}
      source={{ initial: {}, onSave: () => phone.deleteFamily(session), onDone: stay, onClose: goBack }}
      {...exporting}
    />
  );
}
