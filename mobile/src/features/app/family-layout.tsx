import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SessionContext, useSessionManager } from './context';
import { Banners } from '@/features/sync/banners';
import { GoalCelebration } from '@/features/plan/goal-celebration';
import { CoveredEditNotice } from '@/features/recently-deleted/covered-edit-notice';
import { useReminderTaps } from '@/features/reminders/use-reminder-taps';
import { AppStack } from './app-stack';
import { HistoryLoader } from './history-loader';
import { PageBanners } from '@/components/page/page';

const banners = (
  <>
    <Banners />
    <CoveredEditNotice />
  </>
);

export function FamilyLayout(): ReactNode {
  const session = useStore(useSessionManager().state, (state) => state.session);
  useReminderTaps(!!session);
  if (!session) return null;
  return (
    <SessionContext value={session}>
      <PageBanners value={banners}>
        <AppStack />
      </PageBanners>
      <HistoryLoader>
        <GoalCelebration />
      </HistoryLoader>
    </SessionContext>
  );
}
