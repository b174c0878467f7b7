import { type HomeContext, type HomeRow, URGENCY } from '@/features/home/home-row';
import { ASSESSMENTS } from '@/store/settings/assessment';
import { finishAssessment } from './assessment-actions';
import { getAssessmentStatus } from './assessment-model';

export function getUnfinishedAssessmentRows({ athletes, recordSet, today, getSetting }: HomeContext): HomeRow[] {
  const assessments = getSetting(ASSESSMENTS);
  return athletes.flatMap(({ id: athleteId }): HomeRow[] => {
    const status = getAssessmentStatus(recordSet, assessments[athleteId], today);
    if (!status || status.isFinished) return [];
    return [
      {
        id: `assessment:${athleteId}`,
        athleteId,
        urgency: URGENCY.unfinished,
        title: 'Assessment',
        details: [{ facts: [`${status.ratedCount} of ${status.stepCount} rated`], value: 'To finish' }],
        action: { title: 'Resume', run: ({ open }) => open('/assess', { athleteId }) },
        sideAction: { title: 'Stop', run: ({ session }) => finishAssessment(session.settings, athleteId) },
      },
    ];
  });
}
