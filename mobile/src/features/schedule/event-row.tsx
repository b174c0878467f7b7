import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { capitalized } from '@cleatbook/domain/words';
import Bell from 'lucide-react-native/icons/bell';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { details } from '@/components/format';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { Row } from '@/components/page/row';
import { eventHeading, eventTimes } from './wording';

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
  const { cancelled, homeAway, location, notes, reminderMinutes, source } = occurrence;
  const repeats = source.kind === 'series';
  const marks = details(repeats && 'Repeats', !!reminderMinutes && 'Has a reminder');
  const icons = marks !== '' && (
    <View role="img" aria-label={marks} style={layout.inline}>
      {repeats && <Icon glyph={Repeat} size={16} tone="faint" />}
      {!!reminderMinutes && <Icon glyph={Bell} size={16} tone="faint" />}
    </View>
  );
  return (
    <Row
      title={eventHeading(occurrence)}
      tone={cancelled ? 'muted' : 'text'}
      detail={details(cancelled && 'Canceled', date, unbroken(eventTimes(occurrence)))}
      end={icons}
      accessory={onPress && 'chevron'}
      onPress={onPress}
    >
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
    </Row>
  );
}
