import { roster, shortName } from '@cleatbook/domain/athletes/roster';
import type { ReactNode } from 'react';
import { Choices, type ChoicesProps } from '@/components/page/chip';
import { Segments } from '@/components/page/segments';
import { useRecordSet } from '@/features/records/use-records';

const MAX_SEGMENT_COUNT = 4;

/** Selects one athlete's id, or `undefined` for everyone. Renders nothing in a family with fewer than two athletes. */
export function AthleteFilter(props: Omit<ChoicesProps<string | undefined>, 'options'>): ReactNode {
  const recordSet = useRecordSet();
  const athletes = roster(recordSet);
  if (athletes.length < 2) return null;
  const options = [
    { value: undefined, title: 'Everyone' },
    ...athletes.map(({ id }) => ({ value: id, title: shortName(recordSet, id) })),
  ];
  if (options.length > MAX_SEGMENT_COUNT) return <Choices {...props} isScrollable options={options} />;
  return <Segments {...props} options={options} />;
}
