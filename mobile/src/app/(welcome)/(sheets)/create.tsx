import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { usePhone } from '../../../hooks/context';
import { goBack, stay } from '../../../hooks/navigation';
import { CreateFamilyForm } from '../../../screens/welcome/CreateFamilyForm';
import { phoneZone } from '../../../shell/phone-zone';

const MILE_REGIONS = ['US', 'GB'];

export default function CreateFamilyRoute(): ReactNode {
  const phone = usePhone();
  const unit = MILE_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'mi' : 'km';
  return (
    <CreateFamilyForm
      source={{
        initial: { unit, timeZone: phoneZone() },
        onSave: (family) => phone.createFamily(family),
        onDone: stay,
        onClose: goBack,
      }}
    />
  );
}
