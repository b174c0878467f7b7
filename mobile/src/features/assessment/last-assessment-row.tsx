import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { details, nearDate } from '@/components/format';
import { Button } from '@/components/page/button';
import { Row } from '@/components/page/row';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useRecordSet, useSettingSelector } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { ASSESSMENTS } from '@/store/settings/assessment';
import { finishAssessment } from './assessment-actions';
import { getAssessmentStatus } from './assessment-model';

/** Resumes the athlete's latest assessment on this phone, or reopens its findings. */
export function LastAssessmentRow({ athleteId }: { athleteId: string }): ReactNode {
  const { settings } = useSession();
  const today = useToday();
  const assessment = useSettingSelector(ASSESSMENTS, (assessments) => assessments[athleteId]);
  const status = getAssessmentStatus(useRecordSet(), assessment, today);
  if (!status) return null;

  const openFindings = (): void => {
    finishAssessment(settings, athleteId);
    open('/assess', { athleteId, view: 'findings' });
  };
  if (status.isFinished) {
    const detail = details(nearDate(status.updatedOn, today), pluralize(status.ratedCount, 'skill'));
    return <Row title="Last assessment" detail={detail} onPress={openFindings} />;
  }
  return (
    <Row
      title="Continue assessment"
      tone="orange"
      detail={`${status.ratedCount} of ${status.stepCount} rated`}
      controls={<Button shape="pill" title="Finish" label="Finish assessment" onPress={openFindings} />}
      onPress={() => open('/assess', { athleteId })}
    />
  );
}
