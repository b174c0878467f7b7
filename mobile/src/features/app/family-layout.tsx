import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { SessionContext, useSessionManager } from './context';
import { Banners } from '@/features/sync/banners';
import { GoalCelebration } from '@/features/plan/goal-celebration';
import { ReminderKeeper } from '@/features/reminders/reminder-keeper';
import { stackOptions } from './stack-options';
import { UploadKeeper } from '@/features/videos/upload-keeper';
import { PageBanners } from '@/components/page/page';

const banners = <Banners />;

export function FamilyLayout(): ReactNode {
  const session = useStore(useSessionManager().state, (state) => state.session);
  useEffect(() => {
    session?.sync.start();
    return () => session?.sync.stop();
  }, [session]);
  if (!session) return null;
  return (
    <SessionContext value={session}>
      <PageBanners value={banners}>
        <Stack screenOptions={stackOptions} />
      </PageBanners>
      <ReminderKeeper />
      <UploadKeeper />
      <GoalCelebration />
    </SessionContext>
  );
}
