import { getEventChoice } from '@cleatbook/domain/fitness/events';
import { workout } from '@cleatbook/domain/fitness/records';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { Fields } from '@cleatbook/domain/records/registry';
import { isScheduleTitle } from '@cleatbook/domain/reports/schedule-text';
import { pickFields } from '@cleatbook/domain/sync/record-parts';
import type { Records } from '@/store/records';

type Values = Fields<'workout'>;

interface SaveContext {
  records: Records;
  recordSet: RecordSet;
  /** The form's record, and its ordinary save. */
  editor: { id: string; isNew: boolean; onSave(values: Values, changes: Partial<Values>): unknown };
  createId(): string;
}

const EMPTY_VALUES = Object.fromEntries(Object.keys(workout.fields.shape).map((field) => [field, null]));

/** Saves the workout form, linked by id to the event that it shows as selected. */
export function saveWorkout(context: SaveContext, formValues: Values, formChanges: Partial<Values>): void {
  const { records, recordSet, editor, createId } = context;
  const event = formValues.drillIds ? undefined : getEventChoice(recordSet, editor.id, formValues).selected;
  const link = event && event.id !== formValues.eventId && { eventId: event.id, teamId: event.teamId };
  const stored = recordSet.get('workout', editor.id);
  // The event can be renamed or deleted later, after which nothing else shows where the title came from.
  const hasScheduleTitle = !event && isScheduleTitle(recordSet, formValues.athleteId, formValues.title);
  const titleOrigin = hasScheduleTitle !== !!stored?.hasScheduleTitle && { hasScheduleTitle };
  const values = { ...formValues, ...link, ...titleOrigin };
  const changes = { ...formChanges, ...link, ...titleOrigin };

  if (editor.isNew && event) {
    // Under the event's id it merges with a one-tap log from another phone, instead of counting twice.
    records.save('workout', event.id, changes, { defaults: { ...EMPTY_VALUES, ...values } });
  } else if (stored?.eventId === editor.id && values.eventId !== editor.id) {
    // Its id would keep it linked to the event that it leaves.
    const enteredValues = pickFields({ ...values, formerId: editor.id }, Object.keys(EMPTY_VALUES));
    records.transact(() => {
      records.remove('workout', editor.id);
      records.save('workout', event?.id ?? createId(), enteredValues, { defaults: EMPTY_VALUES });
    });
  } else {
    editor.onSave(values, changes);
  }
}
