import { ageOn } from '@cleatbook/domain/athletes/age';
import type { Activity, ActivityDay } from '@cleatbook/domain/athletes/roster';
import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/page/card';
import { details, pastDate } from '@/components/format';
import { Icon } from '@/components/icon';
import { SyncBadge, type SyncStatus } from '@/components/page/sync-badge';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { ActivityDots } from './activity-dots';

export interface AthleteFacts {
  athlete: ActiveRecord<'athlete'>;
  activity: Activity | undefined;
  week: readonly ActivityDay[];
}

interface Props extends AthleteFacts {
  today: Day;
  status: SyncStatus;
  onPress(): void;
}

export function AthleteCard({ athlete, activity, week, today, status, onPress }: Props): ReactNode {
  const age = ageOn(today, athlete.birthYear);
  return (
    <Card onPress={onPress} style={layout.cards}>
      <View style={layout.lines}>
        <View style={layout.inline}>
          <View style={[layout.fill, layout.lines]}>
            <Text variant="heading" numberOfLines={2}>
              {athlete.name}
            </Text>
            <Text variant="detail" tone="muted">
              {details(age < 0 ? `Born ${athlete.birthYear}` : `Age ${age}`, athlete.position)}
            </Text>
          </View>
          <SyncBadge status={status} />
          <Icon glyph={ChevronRight} tone="muted" />
        </View>
        <Text variant="detail" tone="muted">
          {activity ? `${activity.what} ${pastDate(activity.day, today)}` : 'No activity yet'}
        </Text>
      </View>
      <ActivityDots week={week} today={today} />
    </Card>
  );
}
