import { getLocales } from 'expo-localization';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEditor } from '@/features/records/use-editor';
import { useIsParent } from '@/features/records/use-records';
import { CoachForm } from './coach-form';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function CoachRoute(): ReactNode {
  const { id, athleteId } = useLocalSearchParams<{ id?: string; athleteId?: string }>();
  const isParent = useIsParent();
  const editor = useEditor('coachContact', { noun: 'Coach', id, defaults: { athleteId } });
  return editor && isParent ? <CoachForm editor={editor} region={getLocales()[0].regionCode} /> : <NotFoundScreen />;
}
