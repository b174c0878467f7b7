import { type NewFamily, newFamily } from '@cleatbook/domain/family/entry';
import { getLocales } from 'expo-localization';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FieldGroup, FormSheet, SegmentField, TextField, useSheetForm } from '@/components/form';
import { Page } from '@/components/page/page';
import { ProgressBar } from '@/components/page/progress-bar';
import { useSessionManager } from '@/features/app/context';
import { goBack, stay } from '@/features/app/navigation';
import { getPhoneTimeZone } from '@/features/app/phone-zone';
import { unlockKeptFamily, useKeptFamily } from '@/features/backup/use-kept-family';
import { useServices } from '@/services/context';
import type { KeptFamily } from '@/store/kept-family';

const MILE_REGIONS = ['US', 'GB'];

const UNIT_OPTIONS = [
  { value: 'km', title: 'Kilometers' },
  { value: 'mi', title: 'Miles' },
];

const KEPT_FAMILY_FOOTER = 'If your family still works on another phone, join it with an invite code instead.';

function getInitialValues(keptFamily: KeptFamily | undefined): Partial<NewFamily> {
  if (keptFamily) {
    const { name, unit, timeZone } = keptFamily.family;
    return { name, unit, timeZone, displayName: keptFamily.displayName };
  }
  return { unit: MILE_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'mi' : 'km', timeZone: getPhoneTimeZone() };
}

function CreateFamilyForm({ keptFamily }: { keptFamily?: KeptFamily }): ReactNode {
  const sessionManager = useSessionManager();
  const { lock } = useServices();
  const [progress, setProgress] = useState(0);
  const onSave = async (family: NewFamily): Promise<boolean> => {
    if (keptFamily && !(await unlockKeptFamily(keptFamily, lock))) return false;
    await sessionManager.createFamily(family, keptFamily, { onProgress: setProgress });
    return true;
  };
  const [initial] = useState(() => getInitialValues(keptFamily));
  const form = useSheetForm(newFamily, { initial, onSave, onDone: stay, onClose: goBack });
  const subtitle = keptFamily ? 'From this phone’s data' : 'A parent sets this up';
  return (
    <FormSheet form={form} title="New family" subtitle={subtitle} action="Create family">
      <FieldGroup footer={keptFamily && KEPT_FAMILY_FOOTER}>
        <TextField
          form={form}
          name="name"
          label="Family name"
          placeholder="Last name or nickname"
          autoCapitalize="words"
          autoComplete="family-name"
        />
        <TextField
          form={form}
          name="displayName"
          label="Your name"
          placeholder="First name"
          autoCapitalize="words"
          autoComplete="given-name"
        />
      </FieldGroup>
      <SegmentField form={form} name="unit" label="Distances" options={UNIT_OPTIONS} />
      {progress > 0 && <ProgressBar label="Moving your data" share={progress} tone="orange" />}
    </FormSheet>
  );
}

function KeptFamilyForm(): ReactNode {
  const keptFamily = useKeptFamily();
  if (keptFamily === undefined)
    return (
      <Page title="New family" onClose={goBack}>
        {null}
      </Page>
    );
  return <CreateFamilyForm keptFamily={keptFamily ?? undefined} />;
}

export function CreateFamilyScreen(): ReactNode {
  return useLocalSearchParams().from === 'phone' ? <KeptFamilyForm /> : <CreateFamilyForm />;
}
