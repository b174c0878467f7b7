import type { z } from 'zod';

export type FieldValues = Record<string, unknown>;

/** What restoring an export does with the records of one type. */
export interface RestorePolicy {
  /**
   * `merge` merges each with the family's copy, and `ifMissing` leaves an active copy alone. `ifNew` also leaves a deleted
   * copy deleted, unless its parent is restored too. `skip` restores none.
   */
  mode: 'merge' | 'ifMissing' | 'ifNew' | 'skip';
  /** Values that replace the file's when the family has no content for the record. */
  getOverrides?: (exported: FieldValues) => FieldValues | undefined;
  /** A sentence for the restore preview, shown if `getOverrides` applied to any record. */
  getNote?: (overriddenCount: number) => string;
}

/** Everything that the forms, the store, sync, export and the server need to know about a record type. */
export interface RecordDefinition {
  /** What users call one record, in lower case. */
  noun: string;
  plural: string;
  /** What a member writes, with the rules that span fields. */
  fields: z.ZodObject;
  /** What only the server writes. A push may leave these out and cannot change them. */
  serverFields?: z.ZodObject;
  /** Field to record type. The record is hidden unless all of them are there; the first one owns it. */
  parents?: Readonly<Record<string, string>>;
  /** Field to record type, for references that read as none when their record is gone. */
  links?: Readonly<Record<string, string>>;
  /** Fields by which Home lists the records. Launch indexes them in steps, so that Home's first render need not. */
  indexedFields?: readonly string[];
  /**
   * The date field of a type whose records accumulate, and of which Home reads only the recent ones. Launch leaves the
   * older ones unparsed, so Home must read the type by id, by an indexed field or with `listRecent`. The phone's
   * store summarizes records by this field, so changing it needs a migration.
   */
  historyField?: string;
  /** The field whose value is also the record's id. */
  idField?: string;
  /** The text field that identifies a record in a list of mixed types. */
  titleField?: string;
  /** Fields that merge as one value. All the fields of a rule that spans fields must be in one group. */
  fieldGroups?: readonly (readonly string[])[];
  /** Fields that keep the losing text of a conflict as "Another version". */
  longText?: readonly string[];
  /** Where stamps rank records: a save is stamped above its owner's other records that match it in these fields. */
  rankedWithin?: readonly string[];
  /** Who may write it, when not every member. */
  writer?: 'parent' | 'self' | 'server';
  /** Fields that only a parent may change, in a record that any member may write. */
  parentOnlyFields?: readonly string[];
  /** Who may delete it, when fewer than may write it. */
  remover?: 'parent' | 'server';
  /**
   * By default a deleted record keeps its content for 30 days. `erase` drops the content at once. `final` also erases
   * all that the record owns, and no later edit revives it.
   */
  onDelete?: 'erase' | 'final';
  /** A field that marks the record as deleted even after a concurrent edit has revived it. A restore clears it. */
  deletionField?: string;
  /** Replacements for values that the major version `release` stored and that are unusable or wrong, if any. */
  repair?: (values: FieldValues, release: number) => FieldValues | undefined;
  /** The default is `{ mode: 'merge' }`. */
  restore?: RestorePolicy;
}
