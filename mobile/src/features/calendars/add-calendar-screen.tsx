import { shortName } from '@cleatbook/domain/athletes/roster';
import { type CalendarPreview, type CalendarSource, EMPTY_CALENDAR } from '@cleatbook/domain/calendars/calls';
import type { Fields } from '@cleatbook/domain/records/registry';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { showToast } from '@/components/overlay/toast';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { goBack, stay } from '@/features/app/navigation';
import { useIsParent, useRecord } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { UserFacingError } from '@/services/user-facing-error';
import { addCalendar, previewCalendar, readCalendarFile } from '@/store/calendars';
import { getAnswerFields, saveCalendar } from './calendar-actions';
import { CalendarReview } from './calendar-review';
import { CalendarSourceForm } from './calendar-source-form';
import { askAboutImport } from './schedule-question';
import { formatOutcome } from './wording';

interface Review {
  source: CalendarSource;
  preview: CalendarPreview;
  replaceId: string | null;
  initial: Fields<'calendarFeed'>;
}

/** Neither step keeps a draft: the link is a secret, and the phone stores it nowhere. */
export function AddCalendarScreen(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const session = useSession();
  const { sharing } = useServices();
  const athlete = useRecord('athlete', athleteId);
  const [review, setReview] = useState<Review>();
  if (!useIsParent() || !athlete) return <NotFoundScreen />;
  const athleteName = shortName(session.recordStore.recordSet, athleteId);

  if (review) {
    const { source, preview, replaceId, initial } = review;
    const submitCalendar = async (fields: Review['initial'], changes: Partial<Review['initial']>): Promise<void> => {
      const outcome = await addCalendar(session, { ...fields, ...source, replaceId });
      // The server leaves a replaced calendar's settings alone.
      if (session.recordStore.recordSet.get('calendarFeed', replaceId))
        await saveCalendar(session, outcome.id, changes);
      showToast(formatOutcome(outcome));
    };
    return (
      <CalendarReview
        source={{ initial, athleteName, onSave: submitCalendar, onClose: goBack }}
        preview={preview}
        action={replaceId ? 'Update calendar' : 'Add to schedule'}
      />
    );
  }

  const startReview = async (source: CalendarSource): Promise<boolean> => {
    const preview = await previewCalendar(session, athleteId, source);
    if (preview.events.length + preview.unreadable === 0) throw new UserFacingError(EMPTY_CALENDAR);
    const { overlap } = preview;
    const answer = overlap && (await askAboutImport(overlap, 'url' in source));
    if (overlap && !answer) return false;
    const { recordSet } = session.recordStore;
    const replaceId = overlap && answer === 'replace' ? overlap.id : null;
    const name = preview.name ?? preview.titleContext.teamNames[0] ?? athlete.club ?? 'Club calendar';
    const answerFields = overlap && !replaceId && getAnswerFields(recordSet, answer === 'same' ? overlap.id : null);
    const initial = recordSet.get('calendarFeed', replaceId) ?? { athleteId, name, ...answerFields };
    setReview({ source, preview, replaceId, initial });
    return true;
  };
  const pickFile = async (): Promise<void> => {
    const file = await sharing.pickFile();
    if (file) await startReview(await readCalendarFile(file));
  };
  return (
    <CalendarSourceForm
      source={{ initial: {}, athleteName, onSave: startReview, onDone: stay, onClose: goBack }}
      onPickFile={pickFile}
    />
  );
}
