import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../../hooks/clock';
import { useServices, useSession } from '../../../hooks/context';
import { useEditor } from '../../../hooks/editor';
import { goHome } from '../../../hooks/navigation';
import { useIsParent } from '../../../hooks/records';
import { AthleteForm } from '../../../screens/athletes/AthleteForm';
import { confirm } from '../../../ui/Dialog';
import { Gone } from '../../../ui/Gone';

export default function AthleteRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { records, replica } = useSession();
  const isParent = useIsParent();
  const today = useToday();
  const createdAt = new Date(useServices().device.now()).toISOString();
  const editor = useEditor('athlete', { noun: 'Athlete', id, defaults: { createdAt } });
  if (!editor) return <Gone />;

  const run = async (): Promise<boolean> => {
    const message =
      'Every rating, event, workout, goal, video and game goes too, on all your family’s phones. This cannot be undone.';
    const isSure = await confirm({ title: `Delete ${editor.initial.name}?`, message, action: 'Delete Forever' });
    if (isSure) records.remove('athlete', editor.id);
    return isSure;
  };
  const remove = editor.remove && isParent ? { ...editor.remove, run } : undefined;
  return (
    <AthleteForm
      editor={{
        ...editor,
        remove,
        onDone: () => (replica.book.get('athlete', editor.id) ? editor.onClose() : goHome()),
      }}
      today={today}
    />
  );
}
