import { getLocales } from 'expo-localization';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEditor } from '../../../hooks/editor';
import { useIsParent } from '../../../hooks/records';
import { CoachForm } from '../../../screens/reports/CoachForm';
import { Gone } from '../../../ui/Gone';

export default function CoachRoute(): ReactNode {
  const { id, athleteId } = useLocalSearchParams<{ id?: string; athleteId?: string }>();
  const isParent = useIsParent();
  const editor = useEditor('coachContact', { noun: 'Coach', id, defaults: { athleteId } });
  return editor && isParent ? <CoachForm editor={editor} region={getLocales()[0].regionCode} /> : <Gone />;
}
