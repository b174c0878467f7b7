import { newFamily } from '@cleatbook/domain/family/entry';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { usePhone } from '../../../hooks/context';
import { goBack, stay } from '../../../hooks/navigation';
import { CreateFamilyForm } from '../../../screens/welcome/CreateFamilyForm';

const MILE_REGIONS = ['US', 'GB'];

export default function CreateFamilyRoute(): ReactNode {
  const phone = usePhone();
  const unit = MILE_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'mi' : 'km';
  const timeZone = newFamily.shape.timeZone.catch('UTC').parse(getCalendars()[0].timeZone);
  return (
    <CreateFamilyForm
      source={{
        initial: { unit, timeZone },
        onSave: (family) => phone.createFamily(family),
        onDone: stay,
        onClose: goBack,
      }}
    />
  );
}
