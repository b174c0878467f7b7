import { paperHtml } from '@cleatbook/domain/reports/page';
import { buildProfile } from '@cleatbook/domain/reports/profile';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useBusy } from '@/components/use-busy';
import { useToday } from '@/features/app/use-clock';
import { useServices } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { ProfileScreen } from './profile-screen';
import { almanac } from './wording';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function PlayerProfileRoute(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const { pdf } = useServices();
  const recordSet = useRecordSet();
  const today = useToday();
  const [hasRatings, setHasRatings] = useState(false);
  const [isBusy, run] = useBusy();
  const athlete = recordSet.get('athlete', athleteId);
  if (!athlete) return <NotFoundScreen />;
  const profile = buildProfile(recordSet, athlete, { today, hasRatings }, almanac);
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
