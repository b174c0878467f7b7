import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { capitalized } from '@cleatbook/domain/words';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/page/card';
import { details } from '@/components/format';
import { Icon } from '@/components/icon';
import { useMetrics } from '@/theme/metrics';
import { Disc } from '@/components/page/round-button';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { eventGlyph, eventHeading, eventTimes } from './wording';

interface Props {
  occurrence: Occurrence;
  /** Its day, in as many words as the list needs. */
  date: string;
  onPress?(): void;
  /** Under the details. */
  children?: ReactNode;
}

/** Keeps "PM" on the line of its time. */
const unbroken = (times: string): string => times.replace(/(\d) (?!–)/g, '$1\u00A0');

export function EventRow({ occurrence, date, onPress, children }: Props): ReactNode {
  const { isLargeType } = useMetrics();
  const { cancelled, homeAway, location, notes, reminderMinutes, source } = occurrence;
  const repeats = source.kind === 'series';
  const marks = details(repeats && 'Repeats', !!reminderMinutes && 'Has a reminder');
  return (
    <Card onPress={onPress} style={layout.row}>
      {!isLargeType && <Disc icon={cancelled ? Ban : eventGlyph(occurrence)} tone={cancelled ? 'muted' : 'text'} />}
      <View style={layout.fill}>
        <Text variant="strong" tone={cancelled ? 'muted' : 'text'} numberOfLines={onPress ? 3 : undefined}>
          {eventHeading(occurrence)}
        </Text>
        <Text variant="detail" tone={cancelled ? 'red' : 'muted'}>
          {details(cancelled && 'Canceled', date, unbroken(eventTimes(occurrence)))}
        </Text>
        {!!(homeAway ?? location) && (
          <Text variant="detail" tone="muted" selectable={!onPress} numberOfLines={onPress && 1}>
            {details(homeAway && capitalized(homeAway), location)}
          </Text>
        )}
        {!!notes && onPress && (
          <Text variant="detail" numberOfLines={1}>
            {notes}
          </Text>
        )}
        {children}
      </View>
      {marks !== '' && (
        <View role="img" aria-label={marks} style={layout.lines}>
          {repeats && <Icon glyph={Repeat} size={16} tone="muted" />}
          {!!reminderMinutes && <Icon glyph={Bell} size={16} tone="muted" />}
        </View>
      )}
    </Card>
  );
}
