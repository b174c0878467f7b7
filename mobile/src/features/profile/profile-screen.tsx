import { shortName } from '@cleatbook/domain/athletes/roster';
import { buildProfile, formatProfileMail } from '@cleatbook/domain/profile/profile';
import { createProfileDocument } from '@cleatbook/domain/profile/profile-html';
import { wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { ScrollBody } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Segments } from '@/components/page/segments';
import { useBusy } from '@/components/use-busy';
import { goBack, open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { usePaperSize } from '@/features/reports/use-paper-size';
import { useServices } from '@/services/context';
import { useClockModel } from '@/services/use-clock';
import { ProfilePaper } from './profile-paper';

const PAPER_OPTIONS = [
  { value: 'letter', title: 'Letter' },
  { value: 'a4', title: 'A4' },
] as const;

export function ProfileScreen(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const { pdf } = useServices();
  const recordSet = useRecordSet();
  const [paperSize, setPaperSize] = usePaperSize();
  const [isBusy, run] = useBusy();
  const athlete = recordSet.get('athlete', athleteId);
  const profile = useClockModel(
    useCallback((now: number) => athlete && buildProfile(recordSet, athlete, wallTimeOf(now)), [recordSet, athlete]),
  );
  if (!profile) return <NotFoundScreen />;

  const editProfile = (): void => open('/profile', { athleteId });
  const shareProfile = (): Promise<void> => pdf.share(createProfileDocument(profile, paperSize));
  const mailProfile = (): Promise<void> =>
    pdf.mail(createProfileDocument(profile, paperSize), {
      subject: profile.mailSubject,
      body: formatProfileMail(profile),
    });
  return (
    <Page
      title="Player profile"
      subtitle={shortName(recordSet, athleteId)}
      onBack={goBack}
      end={<Button shape="pill" kind="neutral" title="Edit" onPress={editProfile} />}
    >
      <ScrollBody action={{ title: 'Email profile', isBusy, onPress: () => run(mailProfile) }}>
        {profile.contact.length === 0 && (
          <Notice text="A coach has no way to reach you yet." action={{ title: 'Add contact', onPress: editProfile }} />
        )}
        <ProfilePaper profile={profile} />
        <RowGroup>
          <Row
            title="Paper"
            controls={
              <Segments isCompact label="Paper" options={PAPER_OPTIONS} value={paperSize} onChange={setPaperSize} />
            }
          />
          <Row title="Share as PDF" onPress={() => run(shareProfile)} />
        </RowGroup>
      </ScrollBody>
    </Page>
  );
}
