import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/features/app/context';
import { useEditor } from '@/features/records/use-editor';
import { goHome } from '@/features/app/navigation';
import { useIsParent } from '@/features/records/use-records';
import { prepareClubChange } from '@/features/teams/club-change';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import { AthleteForm } from './athlete-form';
import { confirm } from '@/components/overlay/dialog';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function AthleteRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const session = useSession();
  const { records, recordStore } = session;
  const isParent = useIsParent();
  const today = useToday();
  const createdAt = new Date(useServices().device.now()).toISOString();
  const editor = useEditor('athlete', { noun: 'Athlete', id, defaults: { createdAt } });
  if (!editor) return <NotFoundScreen />;

  const run = async (): Promise<boolean> => {
    const message =
      'Every rating, event, workout, goal, video and game goes too, on all your family’s phones. This cannot be undone.';
    const isSure = await confirm({ title: `Delete ${editor.initial.name}?`, message, action: 'Delete forever' });
    if (isSure) records.remove('athlete', editor.id);
    return isSure;
  };
  const onSave: typeof editor.onSave = (values, changes) => {
    if (editor.isNew || !('club' in changes)) return editor.onSave(values, changes);
    return prepareClubChange(session, editor.id, values.club, today).then(
      (isReady) => isReady && editor.onSave(values, changes),
    );
  };
  const remove = editor.remove && isParent ? { ...editor.remove, run } : undefined;
  return (
    <AthleteForm
      editor={{
        ...editor,
        onSave,
        remove,
        onDone: () => (recordStore.recordSet.get('athlete', editor.id) ? editor.onClose() : goHome()),
      }}
      today={today}
    />
  );
}
