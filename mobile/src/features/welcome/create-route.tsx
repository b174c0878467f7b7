import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useSessionManager } from '@/features/app/context';
import { goBack, stay } from '@/features/app/navigation';
import { CreateFamilyForm } from './create-family-form';
import { phoneZone } from '@/features/app/phone-zone';

const MILE_REGIONS = ['US', 'GB'];

export function CreateFamilyRoute(): ReactNode {
  const phone = useSessionManager();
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
