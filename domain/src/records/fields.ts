import { z } from 'zod';
import { readNumber } from '../numbers';

export const NAME_LIMIT = 60;
export const TITLE_LIMIT = 120;
export const LONG_TEXT_LIMIT = 2000;
/** Text this many times over its limit is rejected without being normalized, which takes time per character. */
const MAX_RAW_LENGTH_FACTOR = 5;

/** PostgreSQL stores neither NUL nor half an emoji, and nobody can see them to take them out. */
function storable(text: string): string {
  return text.replaceAll('\0', '').replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}

function text(label: string, limit: number, normalize: (text: string) => string): z.ZodString {
  return z
    .string({ error: ({ input }) => (input == null ? `${label} is required.` : `${label} must be text.`) })
    .overwrite((input) => (input.length > MAX_RAW_LENGTH_FACTOR * limit ? input : normalize(storable(input)).trim()))
    .max(limit, `${label} can have up to ${limit.toLocaleString('en-US')} characters.`);
}

const oneLine = (typed: string): string => typed.replace(/\s+/g, ' ');

type OptionalText = z.ZodOptional<z.ZodNullable<z.ZodString>>;

function blankAsNull(schema: z.ZodString): OptionalText {
  return schema
    .nullable()
    .overwrite((value) => value || null)
    .optional();
}

export function textField(label: string, limit = TITLE_LIMIT): z.ZodString {
  return text(label, limit, oneLine).min(1, `${label} is required.`);
}

export function optionalTextField(label: string, limit = TITLE_LIMIT): OptionalText {
  return blankAsNull(text(label, limit, oneLine));
}

export function longTextField(label: string): OptionalText {
  return blankAsNull(text(label, LONG_TEXT_LIMIT, (typed) => typed.replace(/\r\n?/g, '\n')));
}

/** A form hands over what it could not read as a number as text, and the message says why. */
export function decimalField(label: string, min: number, max: number): z.ZodNumber {
  const range = `${label} must be between ${min} and ${max}.`;
  const error = ({ input }: { input?: unknown }): string => {
    if (input == null) return `${label} is required.`;
    const typed = typeof input === 'string' ? readNumber(input) : undefined;
    return `${label} ${typed && 'problem' in typed ? typed.problem : 'must be a number'}.`;
  };
  return z.number({ error }).min(min, range).max(max, range);
}

export function integerField(label: string, min: number, max: number): z.ZodNumber {
  return decimalField(label, min, max).int(`${label} must be a whole number.`);
}

export function enumField<const Options extends readonly string[]>(
  label: string,
  options: Options,
): z.ZodEnum<z.core.util.ToEnum<Options[number]>> {
  return z.enum(options, {
    error: ({ input }) => (input == null ? `${label} is required.` : `${label} must be one of: ${options.join(', ')}.`),
  });
}

export function dateField(label: string): z.ZodISODate {
  return z.iso
    .date({
      error: ({ input }) => (input ? `${label} must be a real date, like 2027-03-16.` : `${label} is required.`),
    })
    .refine((value) => value >= '1990' && value < '2200', `${label} must be between 1990 and 2199.`);
}

export function timeField(label: string): z.ZodISOTime {
  return z.iso.time({
    precision: -1,
    error: ({ input }) => (input ? `${label} must be a time, like 17:00.` : `${label} is required.`),
  });
}

/** A moment in UTC. It has one spelling, so that stamps compare as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true, error: 'A timestamp must look like 2027-03-16T17:00:00.000Z.' })
  .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : new Date(value).toISOString()))
  .refine((value) => value >= '1970' && value < '9000', 'A timestamp must be between 1970 and 8999.');

export const recordId = z
  .string('An id is required.')
  .regex(/^[\w.:@-]{1,160}$/, 'An id has up to 160 letters, digits and the marks . : @ _ -');

export function booleanField(label: string): z.ZodDefault<z.ZodBoolean> {
  return z.boolean(`${label} must be true or false.`).default(false);
}

/** Checks the length before any item, which `z.array().max()` does not, so a huge array is refused in constant time. */
export function arrayField<Item extends z.ZodType>(
  label: string,
  item: Item,
  maxLength: number,
  tooLongMessage = `${label} can have up to ${maxLength} entries.`,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  const checkLength = (input: z.input<Item>[], context: z.RefinementCtx): z.input<Item>[] => {
    if (Array.isArray(input) && input.length > maxLength) context.addIssue(tooLongMessage);
    return input;
  };
  return z.preprocess(checkLength, z.array(item, `${label} must be a list.`).max(maxLength));
}

/** Our own messages are sentences that name their field. The library's are not, so they get its path. */
export function firstProblem({
  issues: [issue],
}: {
  issues: readonly { message: string; path: PropertyKey[] }[];
}): string {
  if (!issue) return 'This is not valid.';
  return issue.message.endsWith('.') || issue.path.length === 0
    ? issue.message
    : `${issue.path.join('.')}: ${issue.message}`;
}
