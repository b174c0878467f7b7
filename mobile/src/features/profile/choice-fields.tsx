import { getTestTitle } from '@cleatbook/domain/fitness-tests/catalogue';
import { formatTestValue } from '@cleatbook/domain/fitness-tests/units';
import { getScheduledGame } from '@cleatbook/domain/games/games';
import { listComingGames, listTestBests, listVideoLinks } from '@cleatbook/domain/profile/choices';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { Fields, FieldsInput } from '@cleatbook/domain/records/registry';
import { timeOfDay, wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { type ReactNode, useCallback } from 'react';
import {
  FieldGroup,
  MultiSelectField,
  SelectField,
  type SelectOption,
  type SheetForm,
  TextField,
} from '@/components/form';
import { clock, details, fullDate, monthDay } from '@/components/format';
import { useUnit } from '@/features/fitness/use-unit';
import { useRecordSet } from '@/features/records/use-records';
import { useClockModel } from '@/services/use-clock';

interface Props {
  form: SheetForm<FieldsInput<'playerProfile'>, Fields<'playerProfile'>>;
  athleteId: string;
}

interface ListFieldProps extends Pick<Props, 'form'> {
  name: 'videoIds' | 'testIds' | 'eventIds';
  label: string;
  addTitle: string;
  options: SelectOption<string>[];
}

/** A change also drops the ids that are no option any more, such as played games, which would count toward the limit. */
function ListField({ form, name, options, ...props }: ListFieldProps): ReactNode {
  const dropStaleIds = (ids: string[]): void => {
    const currentIds = ids.filter((id) => options.some(({ value }) => value === id));
    form.setValue(name, currentIds, { shouldValidate: true });
  };
  return <MultiSelectField {...props} form={form} name={name} options={options} onChange={dropStaleIds} />;
}

export function VideoFields({ form, athleteId }: Props): ReactNode {
  const options = listVideoLinks(useRecordSet(), athleteId).map(({ id, title, date }) => ({
    value: id,
    title,
    detail: fullDate(date),
  }));
  if (options.length === 0) return null;
  return (
    <FieldGroup title="Video">
      <SelectField form={form} name="reelVideoId" label="Highlight reel" options={options} emptyText="None" />
      <ListField form={form} name="videoIds" label="More links" addTitle="Add link" options={options} />
    </FieldGroup>
  );
}

export function TestsField({ form, athleteId }: Props): ReactNode {
  const unit = useUnit();
  const options = listTestBests(useRecordSet(), athleteId).map(({ test, value }) => ({
    value: test.id,
    title: getTestTitle(test),
    detail: formatTestValue(test, value, unit),
  }));
  return (
    options.length > 0 && (
      <ListField form={form} name="testIds" label="Test bests" addTitle="Add test" options={options} />
    )
  );
}

function listGameOptions(recordSet: RecordSet, athleteId: string, now: number): SelectOption<string>[] {
  return listComingGames(recordSet, athleteId, wallTimeOf(now)).map((event) => ({
    value: event.id,
    title: details(monthDay(event.day), getScheduledGame(recordSet, event).title),
    detail: details(!event.allDay && clock(timeOfDay(event.start)), event.location),
  }));
}

export function GameFields({ form, athleteId }: Props): ReactNode {
  const recordSet = useRecordSet();
  const options = useClockModel(
    useCallback((now: number) => listGameOptions(recordSet, athleteId, now), [recordSet, athleteId]),
  );
  if (options.length === 0) return null;
  return (
    <FieldGroup title="Come and watch" footer="Anyone with the profile sees the time and field of these games.">
      <ListField form={form} name="eventIds" label="Games" addTitle="Add game" options={options} />
      <TextField form={form} name="eventName" label="Event" placeholder="A showcase or tournament" />
    </FieldGroup>
  );
}
