import { allowUnknownValues } from '@cleatbook/domain/records/unknown-values';
import { isSame } from '@cleatbook/domain/sync/equality';
import type { TextVersion } from '@cleatbook/domain/sync/long-text';
import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export interface OtherVersions {
  list(field: string): readonly TextVersion[];
  onTake(field: string, version: TextVersion): void;
  onDismiss(field: string, version: TextVersion): void;
}

/** The values and callbacks that a form takes. `useEditor` makes them for a record. */
export interface FormSource<Input, Output = Input> {
  initial: Partial<Input>;
  /** The athlete that the form is about. The header shows it. */
  athleteName?: string;
  /** The unsaved input from before the app last closed. */
  draft?: object;
  onDraft?(changes: object | undefined): void;
  versions?: OtherVersions;
  /** `changes` are the fields that the user touched. The message of a `UserFacingError` that it throws shows in the form. */
  onSave(values: Output, changes: Partial<Output>): Outcome;
  remove?: { title: string; run(): Outcome };
  /** Where to go after saving or deleting, when that is not just closing. */
  onDone?(): void;
  onClose(): void;
}

/** `false` keeps the form open, as when the user backs out of a question. */
export type Outcome = void | boolean | Promise<void | boolean>;

export type SheetForm<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output> & {
  source: FormSource<Input, Output>;
};

export function useSheetForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  source: FormSource<NoInfer<Input>, NoInfer<Output>>,
): SheetForm<Input, Output> {
  const defaultValues = { ...source.initial, ...source.draft } as DefaultValues<Input>;
  // A record from a newer release may hold an enum value that `schema` does not know.
  const formSchema = (
    schema instanceof z.ZodObject ? allowUnknownValues(schema, source.initial) : schema
  ) as typeof schema;
  // A form validates once or twice, which does not repay the time that zod takes to compile a schema.
  const resolver = zodResolver(formSchema, { jitless: true });
  return { ...useForm({ resolver, defaultValues, shouldFocusError: false }), source };
}

/** Returns the entries of `values` whose input differs from `source.initial`, or `undefined` if none does. */
export function getChanges<Input extends FieldValues, Output, Values extends FieldValues>(
  { getValues, source }: SheetForm<Input, Output>,
  values: Values,
): Partial<Values> | undefined {
  const normalize = (value: unknown): unknown => (value === '' ? null : value);
  const fields = Object.entries(getValues()).filter(
    ([field, input]) => !isSame(normalize(input), normalize(source.initial[field])),
  );
  return fields.length > 0
    ? (Object.fromEntries(fields.map(([field]) => [field, values[field] ?? null])) as Partial<Values>)
    : undefined;
}
