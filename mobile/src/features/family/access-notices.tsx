import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useMemberActions } from './use-access';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useFamily, useIsParent, useList, useLocalValue } from '@/features/records/use-records';
import { LostPhoneCard } from './lost-phone-card';
import { HAS_RECOVERED } from '@/store/access';
import { Notice } from '@/components/page/notice';
import { showFailure } from '@/components/overlay/toast';

/** What a parent must still do to keep the family safe. Removing a lost phone voids the key, so that comes first. */
export function AccessNotices(): ReactNode {
  const { memberId } = useSession();
  const family = useFamily();
  const { remove } = useMemberActions();
  const [hasRecovered, setHasRecovered] = useLocalValue(HAS_RECOVERED);
  const others = useList('member').filter(({ id, role }) => role === 'parent' && id !== memberId);
  if (!useIsParent()) return null;
  if (hasRecovered && others.length > 0) {
    return (
      <LostPhoneCard
        parents={others}
        onRemove={(member) => void remove(member).catch(showFailure)}
        onKeep={() => setHasRecovered(false)}
      />
    );
  }
  if (family?.hasRecoveryKey !== false) return null;
  return (
    <Notice
      icon={KeyRound}
      text="Your family needs a new recovery key."
      action={{ title: 'Make One', onPress: () => open('/recovery-key') }}
    />
  );
}
