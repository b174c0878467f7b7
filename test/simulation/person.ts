import type { Dice } from '@cleatbook/dev/sample/dice';
import type { Role } from '@cleatbook/domain/family/records';
import type { RecordType } from '@cleatbook/domain/records/registry';
import type { Undoable } from '@cleatbook/mobile/src/store/record-store';
import type { TestPhone } from '../support/phone';
import { VALID_FIELDS } from '../support/records';
import { KINDS } from './kinds';
import type { Deed, Row, View } from './oracle';

const TYPES = Object.keys(KINDS) as RecordType[];

/** Someone who uses a phone at random, and notes for the oracle what they did. */
export class Person {
  /** Deeds that the phone has yet to report stored, and the changes to the list that wait on the same. */
  private unconfirmed: (() => void)[] = [];
  private openForm: Row | undefined;
  private toast: { change: Undoable; deed: Deed } | undefined;

  constructor(
    readonly phone: TestPhone,
    readonly role: Role,
    private readonly dice: Dice,
    private readonly deeds: Deed[],
  ) {}

  act() {
    this.endToast();
    const { dice } = this;
    if (this.openForm && dice.chance(60)) return this.save(this.openForm);
    const rows = this.view().shown.filter((row) => this.mayChange(row));
    // Most edits go to a few records with prose, where clashes are.
    const row = dice.pick(dice.chance(65) ? rows.filter(({ id }) => id.startsWith('shared')) : rows) as Row | undefined;
    if (!row || dice.chance(25)) return this.create();
    if (dice.chance(12)) return this.remove(dice.chance(70) ? dice.pick(rows) : row);
    if (dice.chance(15)) return this.dismiss(row);
    if (dice.chance(25)) return void (this.openForm = row);
    this.save(row);
  }

  async confirm() {
    const waiting = this.unconfirmed.length;
    if (await this.phone.session.localStore.flush()) for (const settle of this.unconfirmed.splice(0, waiting)) settle();
  }

  /** The app was killed. */
  forget() {
    this.unconfirmed = [];
    this.toast = this.openForm = undefined;
  }

  endToast(how?: 'commit') {
    const { toast, deeds } = this;
    this.toast = undefined;
    if (!toast) return;
    const isUndone = !how && this.dice.chance(40);
    toast.change[isUndone ? 'undo' : 'commit']();
    this.unconfirmed.push(() => (isUndone ? deeds.splice(deeds.indexOf(toast.deed), 1) : (toast.deed.isSaved = true)));
  }

  view(): View {
    const { recordStore } = this.phone.session;
    return {
      stored: recordStore.recordSet.listStored(),
      shown: TYPES.flatMap((type): readonly Row[] => recordStore.recordSet.list(type)),
    };
  }

  private mayChange({ recordType, id, isCustom }: Row) {
    if (recordType === 'member') return id === this.phone.session.memberId;
    return isCustom !== false && ['member', this.role].includes(KINDS[recordType]!.writer);
  }

  private note({ recordType, id }: { recordType: string; id: string }, what: Pick<Deed, 'wrote' | 'replaced'> = {}) {
    const deed: Deed = { row: this.phone.recordSet.stored(recordType, id)!, ...what, isSaved: false };
    this.deeds.push(deed);
    if (!deed.row.deleted) this.unconfirmed.push(() => (deed.isSaved = true));
    return deed;
  }

  private prose(type: string): Deed['wrote'] {
    const { prose } = KINDS[type]!;
    return prose.length > 0 && this.dice.chance(80)
      ? {
          field: this.dice.pick(prose),
          text: `text ${this.dice.id().slice(0, 8)}`.padEnd(this.dice.chance(30) ? 2000 : 0, '.'),
        }
      : undefined;
  }

  private create() {
    const { dice, phone } = this;
    const recordType = dice.pick(TYPES.slice(2).filter((type) => ['member', this.role].includes(KINDS[type]!.writer)));
    const { shown } = this.view();
    const links = Object.entries(KINDS[recordType]!.parents).map(([field, type]) => [
      field,
      dice.pick(shown.filter((row) => row.recordType === type && row.isCustom !== false))?.id,
    ]);
    if (links.some(([, id]) => !id)) return;
    const fields = { ...VALID_FIELDS[recordType], ...Object.fromEntries(links) };
    const id = recordType === 'reportSchedule' ? fields.athleteId : dice.id();
    const wrote = this.prose(recordType);
    phone.records.save(recordType, id, { ...fields, ...(wrote && { [wrote.field]: wrote.text }) });
    this.note({ recordType, id }, { wrote });
  }

  private save(seen: Row) {
    this.openForm = undefined;
    const wrote = this.prose(seen.recordType);
    const isCleared = this.dice.chance(10);
    const changes = {
      ...((!wrote || this.dice.chance(30)) && KINDS[seen.recordType]!.change(this.dice.between(0, 999))),
      ...(wrote && { [wrote.field]: isCleared ? '' : wrote.text }),
    };
    this.phone.records.save(seen.recordType as RecordType, seen.id, changes, { seen });
    if (!this.phone.recordSet.stored(seen.recordType, seen.id)?.deleted)
      this.note(seen, { wrote: isCleared ? undefined : wrote, replaced: wrote && seen[wrote.field] });
  }

  private dismiss(row: Row) {
    for (const field of KINDS[row.recordType]!.prose) {
      const version = row.stamps?.prose?.[field]?.others?.[0];
      if (!version) continue;
      this.phone.records.dismissVersion(row.recordType as RecordType, row.id, field, version);
      this.note(row, { replaced: version.text });
    }
  }

  private remove(row: Row) {
    const { recordType, id } = row;
    if (
      ['family', 'member'].includes(recordType) ||
      (recordType === 'athlete' && (this.role !== 'parent' || this.dice.chance(60)))
    )
      return;
    const change = this.phone.session.recordStore.undoable(() =>
      this.phone.records.remove(recordType as RecordType, id),
    );
    this.toast = { change, deed: this.note(row) };
  }
}
