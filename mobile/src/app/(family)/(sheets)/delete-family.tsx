import type { ReactNode } from 'react';
import { usePhone, useSession } from '../../../hooks/context';
import { useExport } from '../../../hooks/export';
import { goBack, stay } from '../../../hooks/navigation';
import { useFamily } from '../../../hooks/records';
import { DeleteFamilyForm } from '../../../screens/settings/DeleteFamilyForm';
import { Gone } from '../../../ui/Gone';

export default function DeleteFamilyRoute(): ReactNode {
  const phone = usePhone();
  const session = useSession();
  const family = useFamily();
  const exporting = useExport();
  if (!family) return <Gone />;
  return (
    <DeleteFamilyForm
      familyName={family.name}
      source={{ initial: {}, onSave: () => phone.deleteFamily(session), onDone: stay, onClose: goBack }}
      {...exporting}
    />
  );
}
