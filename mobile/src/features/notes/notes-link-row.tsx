import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { details } from '@/components/format';
import { Row } from '@/components/page/row';
import { open } from '@/features/app/navigation';
import { useList } from '@/features/records/use-records';

/** Opens an athlete's notes and coach evaluations. */
export function NotesLinkRow({ athleteId }: { athleteId: string }): ReactNode {
  const noteCount = useList('note', athleteId).length;
  const evaluationCount = useList('evaluation', athleteId).length;
  return (
    <Row
      title="Notes and evaluations"
      detail={details(
        noteCount > 0 && pluralize(noteCount, 'note'),
        evaluationCount > 0 && pluralize(evaluationCount, 'coach evaluation'),
      )}
      onPress={() => open('/notes', { athleteId })}
    />
  );
}
