import { paperHtml } from '@cleatbook/domain/reports/page';
import { buildProfile } from '@cleatbook/domain/reports/profile';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useBusy } from '../../hooks/busy';
import { useToday } from '../../hooks/clock';
import { useServices } from '../../hooks/context';
import { goBack, open } from '../../hooks/navigation';
import { useBook } from '../../hooks/records';
import { ProfileScreen } from '../../screens/reports/ProfileScreen';
import { almanac } from '../../screens/reports/wording';
import { Gone } from '../../ui/Gone';

export default function PlayerProfileRoute(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const { pdf } = useServices();
  const book = useBook();
  const today = useToday();
  const [hasRatings, setHasRatings] = useState(false);
  const [isBusy, run] = useBusy();
  const athlete = book.get('athlete', athleteId);
  if (!athlete) return <Gone />;
  const profile = buildProfile(book, athlete, { today, hasRatings }, almanac);
  return (
    <ProfileScreen
      profile={profile}
      hasRatings={hasRatings}
      isBusy={isBusy}
      onRatings={setHasRatings}
      onShare={() => run(() => pdf.share({ title: profile.title, html: paperHtml(profile) }))}
      onEditAthlete={() => open('/athlete', { id: athleteId })}
      onBack={goBack}
    />
  );
}
