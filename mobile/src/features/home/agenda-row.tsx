import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import type { AgendaItem } from '@cleatbook/domain/today/agenda';
import type { Log } from '@cleatbook/domain/today/logging';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/page/button';
import { details } from '@/components/format';
import { Icon } from '@/components/icon';
import { useMetrics } from '@/theme/metrics';
import { Press } from '@/components/press';
import { RoundButton } from '@/components/page/round-button';
import { Text } from '@/components/text';
import { layout, size, space } from '@/theme/tokens';
import { eventHeading } from '@/features/schedule/wording';

const DONE = { workout: 'Logged', gameReview: 'Reviewed' } as const;

export interface AgendaActions {
  onOpenEvent(event: Occurrence): void;
  onOpenLog(log: Log): void;
  onLog(event: Occurrence): void;
  onReview(event: Occurrence): void;
}

export function AgendaRow({ item, when, ...on }: AgendaActions & { item: AgendaItem; when: string }): ReactNode {
  const { isLargeType, isNarrow } = useMetrics();
  const { event, athleteName, overlaps, log, offer } = item;
  const title = details(athleteName, eventHeading(event));
  const note = details(
    event.cancelled && 'Canceled',
    log && DONE[log.recordType],
    overlaps.length > 0 && `Overlaps with ${overlaps.join(' and ')}`,
    event.location,
  );
  const isTimeBeside = !isLargeType && !isNarrow;
  const isButtonBeside = !isLargeType || !offer;
  return (
    <View style={[styles.row, isButtonBeside && layout.inline]}>
      <Press
        label={details(when, title, note)}
        onPress={() => on.onOpenEvent(event)}
        style={[styles.event, isButtonBeside && layout.fill]}
      >
        <View style={[layout.fill, isTimeBeside && layout.inline]}>
          <Text variant="detail" tabular style={styles.when}>
            {when}
          </Text>
          <View style={isTimeBeside && layout.fill}>
            <Text variant="strong" tone={event.cancelled ? 'muted' : 'text'} numberOfLines={isLargeType ? 3 : 2}>
              {title}
            </Text>
            {note !== '' && (
              <Text variant="detail" tone="muted" numberOfLines={4}>
                {note}
              </Text>
            )}
          </View>
        </View>
        {!offer && !log && <Icon glyph={ChevronRight} tone="muted" />}
      </Press>
      {offer === 'workout' && (
        <Button shape="pill" icon={Check} title="Log" label={`Log ${title}`} onPress={() => on.onLog(event)} />
      )}
      {offer === 'gameReview' && (
        <Button shape="pill" title="Review" label={`Review ${title}`} onPress={() => on.onReview(event)} />
      )}
      {log && (
        <RoundButton
          icon={Check}
          tone="green"
          label={`${DONE[log.recordType]}: ${title}`}
          onPress={() => on.onOpenLog(log)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.tight, paddingVertical: space.card },
  event: { ...layout.inline, minHeight: size.target },
  when: { minWidth: 60 },
});
