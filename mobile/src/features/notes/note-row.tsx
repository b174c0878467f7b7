import type { Day } from '@cleatbook/domain/days';
import { getAuthorName } from '@cleatbook/domain/family/authors';
import type { Note } from '@cleatbook/domain/notes/notes';
import type { ReactNode } from 'react';
import { details, shortDate } from '@/components/format';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { Row } from '@/components/page/row';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { Text } from '@/components/text';
import { open } from '@/features/app/navigation';
import { useRecordStore, useRemove } from '@/features/records/use-records';

const MAX_NOTE_LINES = 8;

interface Props {
  note: Note;
  /** The line between the title and the note's text. */
  detail?: string;
  today: Day;
}

export function NoteRow({ note, detail, today }: Props): ReactNode {
  const { id, saidBy, text } = note;
  const authorName = useRecordStore(({ recordSet }) => getAuthorName(recordSet, note.authorMemberId));
  const removeNote = useRemove('note', 'Note');
  const date = shortDate(note.date, today);
  return (
    <SwipeToDelete id={id} label={`Delete the note of ${date}`} onDelete={() => removeNote(id)}>
      <Row title={details(date, saidBy ?? authorName)} detail={detail} onPress={() => open('/note', { id })}>
        <Text numberOfLines={MAX_NOTE_LINES}>{text}</Text>
        <OtherVersionMark record={note} />
      </Row>
    </SwipeToDelete>
  );
}
