import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Send from 'lucide-react-native/icons/send';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import type { Tab } from '@/components/page/tab-bar';

export const TABS: readonly Tab[] = [
  { name: 'skills', title: 'Skills', icon: Star },
  { name: 'schedule', title: 'Schedule', icon: CalendarDays },
  { name: 'fitness', title: 'Fitness', icon: Activity },
  { name: 'plan', title: 'Plan', icon: Target },
  { name: 'videos', title: 'Videos', icon: Clapperboard },
  { name: 'games', title: 'Games', icon: Trophy },
  { name: 'reports', title: 'Reports', icon: Send },
];
