import { z } from 'zod';
import { isSame } from '../sync/equality';
import type { FieldValues } from './definition';

function isUnknownEnumValue(schema: z.ZodType, value: unknown): boolean {
  const issues = schema.safeParse(value, { reportInput: true }).error?.issues ?? [];
  return issues.length > 0 && issues.every(({ code, input }) => code === 'invalid_value' && typeof input === 'string');
}

/** `schema`, extended to accept the enum values in `original` that only a newer release knows. Other rules still apply. */
export function allowUnknownValues<Schema extends z.ZodObject>(schema: Schema, original: object | undefined): Schema {
  const overrides: Record<string, z.ZodType> = {};
  for (const [field, fieldSchema] of Object.entries<z.ZodType>(schema.shape)) {
    const value = (original as FieldValues | undefined)?.[field];
    if (value != null && isUnknownEnumValue(fieldSchema, value))
      overrides[field] = fieldSchema.or(z.custom((input) => isSame(input, value)));
  }
  return Object.keys(overrides).length > 0 ? (schema.safeExtend(overrides) as unknown as Schema) : schema;
}
