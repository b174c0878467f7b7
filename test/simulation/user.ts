import type { Dice } from '@cleatbook/dev/sample/dice';
import type { Role } from '@cleatbook/domain/family/records';
import { getDefinition, type RecordType } from '@cleatbook/domain/records/registry';
import type { Undoable } from '@cleatbook/mobile/src/store/record-store';
import type { TestPhone } from '../support/phone';
import { VALID_FIELDS } from '../support/records';
import type { Operation, Row, Snapshot } from './oracle';
import { getModel, MODELED_TYPES } from './type-models';

/** Records this old are deferred by a restart. */
const OLD_DATES: Record<string, object> = {
  gameReview: { date: '2020-03-10' },
  skillRating: { ratedAt: '2020-03-10' },
  video: { date: '2020-03-10' },
  workout: { date: '2020-03-10' },
};

type Ref = { recordType: RecordType; id: string };

/** Most actions go to the few records with this id prefix, so that they conflict. */
const SHARED_PREFIX = 'shared';

/** Uses a phone at random, and logs each operation for the oracle. */
export class SimulatedUser {
  /** Updates to the log that wait until the phone reports its changes stored. */
  private pendingConfirmations: (() => void)[] = [];
  private openForm: Row | undefined;
  private undoToast: { change: Undoable; operation: Operation } | undefined;

  constructor(
    readonly phone: TestPhone,
    readonly role: Role,
    private readonly random: Dice,
    private readonly operations: Operation[],
  ) {}

  performAction() {
    this.closeUndoToast();
    const { random } = this;
    if (this.openForm && random.chance(60)) return this.submitForm(this.openForm);
    const deletedRows = this.listRestorable();
    if (deletedRows.length > 0 && random.chance(10)) return this.restoreOrErase(random.pick(deletedRows));

    const rows = this.takeSnapshot().visible.filter((row) => this.canEdit(row));
    const row: Row | undefined = random.pick(
      random.chance(65) ? rows.filter(({ id }) => id.startsWith(SHARED_PREFIX)) : rows,
    );
    if (!row || random.chance(25)) return this.createRecord();
    if (random.chance(15)) return this.deleteRecord(random.chance(50) ? random.pick(rows) : row);
    if (random.chance(15)) return this.dismissVersions(row);
    if (random.chance(25)) this.openForm = row;
    else this.submitForm(row);
  }

  async confirmStored() {
    const pendingCount = this.pendingConfirmations.length;
    if (!(await this.phone.session.localStore.flush())) return;
    for (const confirm of this.pendingConfirmations.splice(0, pendingCount)) confirm();
  }

  async killApp() {
    this.pendingConfirmations = [];
    this.undoToast = undefined;
    this.openForm = undefined;
    await this.phone.restart();
  }

  closeUndoToast(undoPercent = 40) {
    if (!this.undoToast) return;
    const { change, operation } = this.undoToast;
    this.undoToast = undefined;
    if (this.random.chance(undoPercent)) {
      change.undo();
      this.pendingConfirmations.push(() => this.operations.splice(this.operations.indexOf(operation), 1));
    } else {
      change.commit();
      this.markSavedOnceStored(operation);
    }
  }

  restoreAll() {
    for (const { recordType, id } of this.listRestorable()) this.phone.records.restore(recordType as RecordType, id);
  }

  takeSnapshot(): Snapshot {
    const { recordSet } = this.phone;
    return {
      stored: [...recordSet.listStored()],
      visible: MODELED_TYPES.flatMap((type): readonly Row[] => recordSet.list(type)),
    };
  }

  private listRestorable(): Row[] {
    return [...this.phone.recordSet.listStored()].filter(
      (row) => row.deleted && row.stamps?.fields && this.canEdit(row),
    );
  }

  private canWrite(ref: { recordType: string }) {
    return ['member', this.role].includes(getModel(ref).writer);
  }

  private canEdit(row: Row) {
    if (row.recordType === 'member') return row.id === this.phone.session.memberId;
    return row.isCustom !== false && this.canWrite(row);
  }

  private getStored({ recordType, id }: Ref | Row): Row | undefined {
    return this.phone.recordSet.stored(recordType, id);
  }

  private logOperation(ref: Ref | Row, details: Partial<Operation> = {}) {
    const operation: Operation = { row: this.getStored(ref)!, ...details, isSaved: false };
    this.operations.push(operation);
    return operation;
  }

  private markSavedOnceStored(operation: Operation) {
    this.pendingConfirmations.push(() => {
      operation.isSaved = true;
    });
  }

  /** At most one plain field and one long text. */
  private pickInput(ref: Ref) {
    const { random } = this;
    const { fields, longText, maxTextLength } = getModel(ref);
    const textField = random.chance(60) ? (random.pick(longText) as string | undefined) : undefined;
    const text = random.chance(10)
      ? ''
      : `text ${random.id().slice(0, 8)}`.padEnd(random.chance(30) ? maxTextLength : 0, '.');
    const plainField =
      !textField || random.chance(30) ? (random.pick(Object.keys(fields)) as string | undefined) : undefined;
    const values = plainField ? { [plainField]: fields[plainField]!(random.between(0, 999)) } : {};
    return { textField, text, plainField, values };
  }

  private saveInput(ref: Ref, { initial, defaults, seen }: { initial?: object; defaults?: object; seen?: Row }) {
    const { textField, text, plainField, values } = this.pickInput(ref);
    const before = this.getStored(ref);
    const changes = { ...initial, ...values, ...(textField && { [textField]: text }) };
    this.phone.records.save(ref.recordType, ref.id, changes, { defaults, seen });
    const row = this.getStored(ref)!;
    if (row.deleted) return;

    // A form for a new record replaces every field of a deleted one that has its id.
    const replacedFields = before?.deleted && !seen ? Object.keys(getModel(ref).fields) : [];
    const isChanged = plainField && [before, seen].every((earlier) => earlier?.[plainField] !== values[plainField]);
    const operation = this.logOperation(ref, {
      values: { ...Object.fromEntries(replacedFields.map((field) => [field, row[field]])), ...values },
      changedField: isChanged ? plainField : undefined,
      written: textField && text ? { field: textField, text } : undefined,
      replacedText: textField && seen?.[textField],
    });
    this.markSavedOnceStored(operation);
  }

  private createRecord() {
    const { random } = this;
    const creatableTypes = MODELED_TYPES.filter(
      (type) => type !== 'family' && type !== 'member' && this.canWrite({ recordType: type }),
    );
    // A review of a scheduled game has the same id on every phone.
    const isScheduledGame = random.chance(30);
    const recordType = isScheduledGame ? 'gameReview' : random.pick(creatableTypes);
    const { parents, idField } = getModel({ recordType });
    const { visible } = this.takeSnapshot();
    const fields: Record<string, unknown> = {
      ...VALID_FIELDS[recordType],
      ...OLD_DATES[recordType],
      ...(idField && { [idField]: random.id() }),
    };
    for (const [field, type] of Object.entries(parents)) {
      fields[field] = random.pick(visible.filter((row) => row.recordType === type && row.isCustom !== false))?.id;
      if (!fields[field]) return;
    }
    if (isScheduledGame)
      this.saveInput({ recordType, id: `${SHARED_PREFIX}-${fields.athleteId}` }, { defaults: fields });
    else if (idField) this.saveInput({ recordType, id: fields[idField] as string }, { defaults: fields });
    else this.saveInput({ recordType, id: random.id() }, { initial: fields });
  }

  private submitForm(seen: Row) {
    this.openForm = undefined;
    this.saveInput(seen as Row & Ref, { seen });
  }

  private dismissVersions(row: Row) {
    for (const field of getModel(row).longText) {
      const version = row.stamps?.prose?.[field]?.others?.[0];
      if (!version) continue;
      this.phone.records.dismissVersion(row.recordType as RecordType, row.id, field, version);
      this.markSavedOnceStored(this.logOperation(row, { replacedText: version.text }));
    }
  }

  private deleteRecord(row: Row) {
    const { recordType, id } = row as Row & Ref;
    const { remover = this.role } = getDefinition(recordType);
    if (remover !== this.role || (recordType === 'athlete' && this.random.chance(60))) return;
    const change = this.phone.records.undoable(() => this.phone.records.remove(recordType, id));
    this.undoToast = { change, operation: this.logOperation(row, { isErasure: getModel(row).isErasedOnDelete }) };
  }

  private restoreOrErase(row: Row) {
    const isErasure = this.role === 'parent' && this.random.chance(50);
    // A restore also restores a deleted parent that would hide the record.
    const deletedParents = Object.entries(getModel(row).parents).flatMap(([field, type]) =>
      this.listRestorable().filter(({ recordType, id }) => recordType === type && id === row[field]),
    );
    this.phone.records[isErasure ? 'erase' : 'restore'](row.recordType as RecordType, row.id);
    this.markSavedOnceStored(this.logOperation(row, { isErasure }));
    if (!isErasure) for (const parent of deletedParents) this.markSavedOnceStored(this.logOperation(parent, {}));
  }
}
