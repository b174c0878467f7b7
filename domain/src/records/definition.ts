import type { z } from 'zod';

/** Everything that the forms, the store, sync, export and the server need to know about a record type. */
export interface RecordDefinition {
  /** What a member writes, with the rules that span fields. */
  fields: z.ZodObject;
  /** What only the server writes. A push may leave these out and cannot change them. */
  serverFields?: z.ZodObject;
  /** Field to record type. The record is hidden unless all of them are there; the first one owns it. */
  parents?: Readonly<Record<string, string>>;
  /** Field to record type, for references that read as none when their record is gone. */
  links?: Readonly<Record<string, string>>;
  /** The field whose value is also the record's id. */
  idField?: string;
  /** Fields that are stamped apart from the rest. */
  prose?: readonly string[];
  /** Where stamps rank records: a save is stamped above its owner's other records that match it in these fields. */
  rankedWithin?: readonly string[];
  /** Who may write it, when not every member. */
  writer?: 'parent' | 'self' | 'server';
  /** Who may delete it, when fewer than may write it. */
  remover?: 'parent' | 'server';
  /** No later edit brings it back, and the server erases what it owns. */
  deleteIsFinal?: boolean;
}
