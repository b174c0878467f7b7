import {
  FormSheet,
  MoreFields,
  MultiChoiceField,
  MultiSelectField,
  ScaleField,
  StepperField,
  TextField,
  useSheetForm,
} from '@cleatbook/mobile/src/components/form';
import { OverlayHost } from '@cleatbook/mobile/src/components/overlay/overlay-host';
import { ServicesContext } from '@cleatbook/mobile/src/services/context';
import { UserFacingError } from '@cleatbook/mobile/src/services/user-facing-error';
import { fireEvent, renderAsync } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { z } from 'zod';
import { fill, press } from './harness/actions';
import { expectAbsent, expectVisible, getPressable } from './harness/queries';
import { perform } from './harness/time';

const mockNavigation = { addListener: () => () => {} };
jest.mock('expo-router', () => ({ useNavigation: () => mockNavigation }));

const services: any = { device: { onForeground: () => () => {} } };
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const NAME_ERROR = 'Name is required.';
const requiredName = { name: z.string(NAME_ERROR) };
const optionalCount = { count: z.number().nullish() };

async function renderForm(shape: z.ZodRawShape, renderFields: (form: any) => ReactNode, initial = {}) {
  const onSave = jest.fn();
  function TestForm() {
    const form = useSheetForm(z.object(shape), { initial, onSave, onClose() {} });
    return (
      <FormSheet form={form} title="Test" action="Save">
        {renderFields(form)}
      </FormSheet>
    );
  }
  await renderAsync(
    <ServicesContext value={services}>
      <OverlayHost>
        <TestForm />
      </OverlayHost>
    </ServicesContext>,
  );
  return onSave;
}

const renderName = (form: any) => <TextField form={form} name="name" label="Name" />;
const renderCount = (form: any) => (
  <StepperField isOptional form={form} name="count" label="Count" min={0} max={9} presets={[5]} />
);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

describe('a refused save', () => {
  test('is announced on every attempt', async () => {
    await renderForm(requiredName, renderName);
    await press('Save');
    await press('Save');
    expect(announce.mock.calls).toEqual([[NAME_ERROR], [NAME_ERROR]]);
  });

  test('scrolls to the topmost error', async () => {
    const offsets = [900, 500];
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_ancestor, onSuccess) => onSuccess(0, offsets.shift()!, 0, 0));
    await renderForm({ ...requiredName, count: z.number() }, (form) => (
      <>
        {renderName(form)}
        {renderCount(form)}
      </>
    ));
    await press('Save');
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 476 });
  });

  test('expands More when the invalid field is inside', async () => {
    await renderForm(requiredName, (form) => <MoreFields>{renderName(form)}</MoreFields>);
    expectAbsent('Name');
    await press('Save');
    expectVisible('Name', NAME_ERROR);
  });

  test('reports the error of a field that is not mounted', async () => {
    await renderForm(requiredName, () => null);
    await press('Save');
    expectVisible(NAME_ERROR);
    expect(announce).toHaveBeenCalledWith(NAME_ERROR);
  });

  test('shows the error of an array item under the array field', async () => {
    const shape = { days: z.array(z.number().max(6, 'That is not a weekday.')) };
    const options = [{ value: 7, title: 'Someday' }];
    await renderForm(shape, (form) => (
      <MultiChoiceField form={form} name="days" label="Days" hint="Any days" options={options} />
    ));
    await press('Someday');
    await press('Save');
    expectVisible('That is not a weekday.');
    expectAbsent('Any days');
  });

  test('announces an error that onSave throws', async () => {
    const onSave = await renderForm({}, () => null);
    onSave.mockRejectedValue(new UserFacingError('You are offline.'));
    await press('Save');
    expect(announce).toHaveBeenCalledWith('You are offline.');
  });
});

test('two taps on Save in one frame save once', async () => {
  const onSave = await renderForm({}, () => null);
  const button = getPressable('Save');
  await perform(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(onSave).toHaveBeenCalledTimes(1);
});

test.each([
  [null, 'Increase count', 1],
  [null, 'Decrease count', 0],
  [0, 'Decrease count', null],
  [9, 'Increase count', 9],
  [null, 'Count 5', 5],
])('an optional stepper at %s saves, after "%s", %s', async (count, button, expected) => {
  const onSave = await renderForm(optionalCount, renderCount, { count });
  await press(button);
  await press('Save');
  expect(onSave.mock.calls[0][0]).toEqual({ count: expected });
});

test.each([
  [' 7 ', 7],
  ['', null],
])('a stepper saves the input "%s" as %s', async (input, expected) => {
  const onSave = await renderForm(optionalCount, renderCount, { count: 3 });
  await fill('Count', input);
  await press('Save');
  expect(onSave.mock.calls[0][0]).toEqual({ count: expected });
});

test('an optional scale can be cleared', async () => {
  const onSave = await renderForm(
    optionalCount,
    (form) => <ScaleField isOptional form={form} name="count" label="Rating" max={10} />,
    { count: 8 },
  );
  await press('Clear rating');
  await press('Save');
  expect(onSave.mock.calls[0][0]).toEqual({ count: null });
});

test('a long list is searched without regard to case or accents', async () => {
  const titles = [...Array.from({ length: 80 }, (_, index) => `Skill ${index}`), 'Élastico'];
  const options = titles.map((title) => ({ value: title, title }));
  const onSave = await renderForm({ skills: z.array(z.string()) }, (form) => (
    <MultiSelectField form={form} name="skills" label="Skills" addTitle="Add skill" options={options} />
  ));
  await press('Add skill');
  await fill('Search', ' ELAS');
  await press('Élastico');
  await press('Done');
  await press('Save');
  expect(onSave.mock.calls[0][0]).toEqual({ skills: ['Élastico'] });
});
