import type { Fields } from '@cleatbook/domain/records/registry';

type Values = Partial<Fields<'gameReview'>>;

const OTHER_FIELDS = {
  teamScore: 'oppScore',
  oppScore: 'teamScore',
  teamShootoutScore: 'oppShootoutScore',
  oppShootoutScore: 'teamShootoutScore',
} as const;

type ScoreField = keyof typeof OTHER_FIELDS;

interface ScoreForm {
  getValues(field: ScoreField): unknown;
  setValue(field: ScoreField, value: number): void;
}

export interface ScoreProposals {
  /** Returns the change handler of `field`, which proposes 0 for the other side when the first score is entered. */
  createHandler(form: ScoreForm, field: ScoreField): (value: unknown, previousValue?: unknown) => void;
  /** Omits the zeros that were only proposed, so that they lose to a score that is entered on another phone. */
  omitProposed(changes: Values, storedReview: Values | undefined): Values;
}

/** Tracks the proposed scores of one open form. */
export function createScoreProposals(): ScoreProposals {
  const proposedFields = new Set<ScoreField>();
  return {
    createHandler: (form, field) => (value, previousValue) => {
      const otherField = OTHER_FIELDS[field];
      proposedFields.delete(field);
      if (typeof value !== 'number' || previousValue != null || form.getValues(otherField) != null) return;
      form.setValue(otherField, 0);
      proposedFields.add(otherField);
    },
    omitProposed(changes, storedReview) {
      // A stored review takes no prefilled values, so a zero that fills its gap has to be saved as a change.
      const omittedFields: string[] = [...proposedFields].filter(
        (field) => !storedReview || storedReview[field] != null,
      );
      return Object.fromEntries(Object.entries(changes).filter(([field]) => !omittedFields.includes(field)));
    },
  };
}
