import { getLastActivity, roster, shortName } from '@cleatbook/domain/athletes/roster';
import { type Day, toDay } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatPastDate, shortWeekday } from '@/components/format';
import { useScoreboardLayout } from '@/components/scoreboard/use-scoreboard-layout';
import { useSyncStatus } from '@/features/sync/use-sync-status';
import { useUnsentClips } from '@/features/videos/use-unsent-clips';
import { useMetrics } from '@/theme/metrics';
import { space } from '@/theme/tokens';
import { AthleteCard } from './athlete-card';

/** The width of a card that scrolls, as a fraction of the list's, so that the next card shows. */
const CARD_FRACTION = { regular: 0.44, narrow: 0.6, largeType: 0.85 };
const MIN_TWO_CARD_WIDTH = 350;

function formatLastActivity(recordSet: RecordSet, athlete: ActiveRecord<'athlete'>, today: Day): string {
  const formatDay = (day: Day): string => formatPastDate(day, today, shortWeekday);
  const activity = getLastActivity(recordSet, athlete.id, today);
  if (activity) return `${activity.label} ${formatDay(activity.day)}`;
  return athlete.createdAt ? `Added ${formatDay(toDay(Date.parse(athlete.createdAt)))}` : 'No activity yet';
}

function getCardWidth(listWidth: number, cardCount: number, isLargeType: boolean): number {
  if (cardCount === 1) return listWidth;
  if (isLargeType) return listWidth * CARD_FRACTION.largeType;
  if (cardCount === 2) return (listWidth - space.card) / 2;
  return listWidth * (listWidth < MIN_TWO_CARD_WIDTH ? CARD_FRACTION.narrow : CARD_FRACTION.regular);
}

interface Props {
  recordSet: RecordSet;
  /** The athlete whose phone this is. Their card comes first. */
  ownAthlete: ActiveRecord<'athlete'> | undefined;
  today: Day;
}

export function AthleteList({ recordSet, ownAthlete, today }: Props): ReactNode {
  const { margin, gap, contentWidth } = useScoreboardLayout();
  const { isLargeType } = useMetrics();
  const syncStatus = useSyncStatus();
  const unsentClipCount = useUnsentClips().length;
  const athletes = ownAthlete ? [...new Set([ownAthlete, ...roster(recordSet)])] : roster(recordSet);
  const cardWidth = getCardWidth(contentWidth, athletes.length, isLargeType);
  // The list reaches into the margins and gaps around it, so that it clips no card's shadow.
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={[styles.list, { marginHorizontal: -margin, marginVertical: -gap }]}
      contentContainerStyle={{ paddingHorizontal: margin, paddingVertical: gap, gap: space.card }}
    >
      {athletes.map((athlete) => (
        <AthleteCard
          key={athlete.id}
          athlete={athlete}
          displayName={athletes.length === 1 ? athlete.name : shortName(recordSet, athlete.id)}
          lastActivity={formatLastActivity(recordSet, athlete, today)}
          syncStatus={syncStatus}
          unsentClipCount={unsentClipCount}
          today={today}
          width={cardWidth}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0, flexShrink: 0 } });
