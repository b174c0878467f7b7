import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useMemberActions } from '../hooks/access';
import { useSession } from '../hooks/context';
import { open } from '../hooks/navigation';
import { useFamily, useIsParent, useList, useLocalValue } from '../hooks/records';
import { LostPhoneCard } from '../screens/settings/LostPhoneCard';
import { HAS_RECOVERED } from '../state/access';
import { Notice } from '../ui/Notice';
import { showFailure } from '../ui/Toast';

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
