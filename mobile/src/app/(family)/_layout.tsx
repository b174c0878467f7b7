import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { SessionContext, usePhone } from '../../hooks/context';
import { Banners } from '../../shell/Banners';
import { GoalCelebration } from '../../shell/GoalCelebration';
import { ReminderKeeper } from '../../shell/ReminderKeeper';
import { stackOptions } from '../../shell/stack-options';
import { UploadKeeper } from '../../shell/UploadKeeper';
import { PageBanners } from '../../ui/Page';

export const unstable_settings = { anchor: 'index' };

const banners = <Banners />;

export default function FamilyLayout(): ReactNode {
  const session = useStore(usePhone().state, (state) => state.session);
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
