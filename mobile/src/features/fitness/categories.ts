import type { Fields } from '@cleatbook/domain/records/registry';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Zap from 'lucide-react-native/icons/zap';
import type { Glyph } from '@/components/icon';

export const WORKOUT_ICONS: Record<Fields<'workout'>['category'], Glyph> = {
  cardio: HeartPulse,
  strength: Dumbbell,
  agility: Shuffle,
  flexibility: PersonStanding,
  speed: Zap,
};
