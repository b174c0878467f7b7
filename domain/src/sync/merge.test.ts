import { at, record } from '@cleatbook/test/support/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { registry, type SyncRecord } from '../records/registry';
import { deleteRecord, eraseRecord, restoreRecord } from './deletion';
import { applyEdit, dismissVersion } from './edit';
import { getOtherVersions } from './long-text';
import { mergeRecords } from './merge';
import { normalizePush } from './normalize-push';
import { hasContent } from './record-parts';
import { getNextTimestamp } from './timestamps';
import { validatePush } from './validate-push';

const OPTIONS = { seed: 1, numRuns: 300 };
const EVENT = { recordType: 'event', id: 'event' } as const;
const DEFAULTS = record('event', { notes: 'Prefilled' });

const anyChanges = fc.constantFrom<object>(
  {},
  { title: 'Cup' },
  { title: 'Final', location: 'North field' },
  { location: null },
  { start: '2027-03-10T11:00', end: '2027-03-10T11:30' },
  { start: '2027-03-10T10:00', end: '2027-03-10T10:30' },
  { notes: 'White kit' },
  { notes: 'Blue kit' },
  { notes: '' },
);
const anyStep = fc.record({
  action: fc.constantFrom('edit', 'edit', 'edit', 'delete', 'restore', 'dismiss', 'receive', 'receive'),
  phone: fc.nat(2),
  sender: fc.nat(2),
  now: fc.nat(4).map((second) => Date.parse(at(second))),
  changes: anyChanges,
});
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

function applyStep(copies: SyncRecord[], { action, phone, sender, now, changes }: Step) {
  const copy = copies[phone]!;
  if (action === 'receive') return mergeRecords(copies[sender], copy);
  if (action === 'delete') return deleteRecord(copy, now, `member-${phone}`);
  if (action === 'restore') return restoreRecord(copy, now);
  const [otherVersion] = getOtherVersions(copy, 'notes');
  if (action === 'dismiss') return otherVersion ? dismissVersion(copy, 'notes', otherVersion) : copy;
  const seen = copy.deleted ? undefined : copy;
  return applyEdit(copy, { ...EVENT, changes, defaults: DEFAULTS, seen }, getNextTimestamp(now, copy.updatedAt));
}

const anyFirstCopy = fc.oneof(
  fc.constant({ ...DEFAULTS, ...EVENT }),
  fc.constant(deleteRecord(EVENT, Date.parse(at(1)), 'member')),
  anyChanges.map((changes) => applyEdit(undefined, { ...EVENT, changes, defaults: DEFAULTS, seen: undefined }, at(1))),
);

/** Three phones' copies of one event after a random history. Their clocks often give equal timestamps. */
const anyCopies = fc
  .tuple(fc.tuple(anyFirstCopy, anyFirstCopy, anyFirstCopy), fc.array(anyStep, { maxLength: 20, size: 'max' }))
  .map(([firstCopies, steps]) => {
    const copies: [SyncRecord, SyncRecord, SyncRecord] = [...firstCopies];
    for (const step of steps) copies[step.phone] = applyStep(copies, step);
    return copies;
  });

function checkCopies(check: (a: SyncRecord, b: SyncRecord, c: SyncRecord) => void) {
  fc.assert(
    fc.property(anyCopies, (copies) => void check(...copies)),
    OPTIONS,
  );
}

test('the merge is commutative', () => {
  checkCopies((a, b) => expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a)));
});

test('the merge is associative', () => {
  checkCopies((a, b, c) => expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(b, c))));
});

test('the merge is idempotent', () => {
  checkCopies((a) => expect(mergeRecords(a, a)).toEqual(a));
});

test('a merge never breaks a rule that spans fields', () => {
  checkCopies((a, b) => {
    const merged = mergeRecords(a, b);
    expect(!hasContent(merged) || registry.event.fields.safeParse(merged).success).toBe(true);
  });
});

test('an erasure absorbs every earlier copy in any order', () => {
  checkCopies((a, b, c) => {
    const erased = eraseRecord(deleteRecord(c, Date.parse(at(9)), 'member'));
    for (const copies of [
      [erased, a, b],
      [a, erased, b],
      [a, b, erased],
    ])
      expect({ athleteId: 'sam', ...copies.reduce(mergeRecords) }).toEqual({ athleteId: 'sam', ...erased });
  });
});

test('the server merges a pushed edit as the phone does', () => {
  const author = { familyId: 'family', memberId: 'member', role: 'athlete' } as const;
  checkCopies((stored, change) => {
    if (change.deleted) return;
    const { accepted } = validatePush([{ stamps: {}, ...change }], author, 0);
    expect(mergeRecords(stored, normalizePush(accepted[0]!, stored, 'member', 0))).toEqual(
      mergeRecords(stored, change),
    );
  });
});
