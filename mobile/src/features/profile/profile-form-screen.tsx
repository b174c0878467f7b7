import { findTest, HEIGHT_TEST_ID } from '@cleatbook/domain/fitness-tests/catalogue';
import { playerProfile, STATEMENT_LIMIT } from '@cleatbook/domain/profile/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import {
  FieldGroup,
  FormSheet,
  LongTextField,
  NumberField,
  SelectField,
  TextField,
  ToggleField,
  useSheetForm,
} from '@/components/form';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { TestValueField } from '@/features/fitness-tests/test-value-field';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useIsParent, useRecord } from '@/features/records/use-records';
import { EMAIL_INPUT, localPhoneNumber, NAME_INPUT, PHONE_INPUT } from '@/features/reports/contact-inputs';
import { GameFields, TestsField, VideoFields } from './choice-fields';

const FOOT_OPTIONS = [
  { value: 'left', title: 'Left' },
  { value: 'right', title: 'Right' },
  { value: 'both', title: 'Both' },
];

const profileSchema = playerProfile.fields.extend({
  phone: localPhoneNumber,
  parentPhone: localPhoneNumber,
  referencePhone: localPhoneNumber,
});

function ProfileForm({ editor }: { editor: Editor<'playerProfile'> }): ReactNode {
  const athleteId = editor.id;
  const form = useSheetForm(profileSchema, editor);
  const isParent = useIsParent();
  const position = useRecord('athlete', athleteId)?.position;
  const heightTest = findTest(useSession().recordStore.recordSet, HEIGHT_TEST_ID);
  return (
    <FormSheet form={form} title="Edit profile" action="Save profile">
      <FieldGroup title="Contact">
        <TextField form={form} name="email" label="Player’s email" {...EMAIL_INPUT} />
        <TextField form={form} name="phone" label="Player’s phone" {...PHONE_INPUT} />
        <TextField form={form} name="parentName" label="Parent" {...NAME_INPUT} />
        <TextField form={form} name="parentEmail" label="Parent’s email" {...EMAIL_INPUT} />
        <TextField form={form} name="parentPhone" label="Parent’s phone" {...PHONE_INPUT} />
      </FieldGroup>
      <FieldGroup title="School">
        <NumberField form={form} name="graduationYear" label="Graduation year" placeholder="YYYY" />
        <TextField form={form} name="school" label="School" {...NAME_INPUT} />
        <NumberField form={form} name="gpa" label="GPA" isDecimal />
      </FieldGroup>
      <FieldGroup title="Player">
        <TextField form={form} name="positions" label="Positions" placeholder={position ?? 'Optional'} />
        {heightTest && <TestValueField form={form} name="heightM" label="Height" test={heightTest} />}
        <SelectField form={form} name="foot" label="Stronger foot" options={FOOT_OPTIONS} emptyText="Not shown" />
        <LongTextField
          form={form}
          name="statement"
          label="About me"
          placeholder={`A few lines, up to ${STATEMENT_LIMIT} characters`}
        />
        <TestsField form={form} athleteId={athleteId} />
        <ToggleField form={form} name="isSeasonHidden" label="Leave out season figures" />
      </FieldGroup>
      <VideoFields form={form} athleteId={athleteId} />
      {isParent && <GameFields form={form} athleteId={athleteId} />}
      <FieldGroup title="Reference">
        <TextField form={form} name="referenceName" label="Coach and club" {...NAME_INPUT} />
        <TextField form={form} name="referenceEmail" label="Coach’s email" {...EMAIL_INPUT} />
        <TextField form={form} name="referencePhone" label="Coach’s phone" {...PHONE_INPUT} />
      </FieldGroup>
    </FormSheet>
  );
}

export function ProfileFormScreen(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const editor = useEditor('playerProfile', { noun: 'Profile', derivedId: athleteId, defaults: { athleteId } });
  return editor ? <ProfileForm editor={{ ...editor, remove: undefined }} /> : <NotFoundScreen />;
}
