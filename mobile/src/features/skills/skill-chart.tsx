import type { Day } from '@cleatbook/domain/days';
import type { CoachMark } from '@cleatbook/domain/evaluations/marks';
import { getPeriodStart, type Period } from '@cleatbook/domain/periods';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { getRatingChange, type RatingChange } from '@cleatbook/domain/skills/changes';
import { getDailyRatings, type Rating } from '@cleatbook/domain/skills/ratings';
import { getStarMeaning, MAX_STARS } from '@cleatbook/domain/skills/star-meanings';
import { pluralize } from '@cleatbook/domain/words';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { ChartPoint } from '@/components/chart/chart-model';
import { ChartPanel } from '@/components/chart/chart-panel';
import { PeriodSegments } from '@/components/chart/period-segments';
import { details, formatSince, shortDate } from '@/components/format';
import { Change } from '@/components/page/change';
import { LargeNumber } from '@/components/page/large-number';
import { layout } from '@/theme/tokens';

/** Returns each rated day's level, after the level that the range began with. */
function getChartPoints({ before, since, ratings }: RatingChange): ChartPoint[] {
  const points = getDailyRatings(ratings).map(({ ratedAt, stars }) => ({ day: ratedAt, value: stars }));
  return points[0]?.day === since ? points : [{ day: since, value: before }, ...points];
}

function describeChart(points: readonly ChartPoint[], coachPoints: readonly ChartPoint[], today: Day): string {
  const describePoint = ({ day, value }: ChartPoint): string =>
    `${pluralize(value, 'star')} on ${shortDate(day, today)}`;
  const endpoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  const coachPoint = coachPoints.at(-1);
  const coachText = coachPoint && `coach’s mark ${describePoint(coachPoint)}`;
  return `Rating chart: ${details(endpoints.map(describePoint).join(' to '), coachText)}`;
}

interface Props {
  skill: ActiveRecord<'skill'>;
  /** Newest first. */
  history: readonly Rating[];
  /** Oldest first. */
  coachMarks: readonly CoachMark[];
  goalStars: number | undefined;
  today: Day;
}

/** The skill's level as one large number, over its chart and the choice of range. */
export function SkillChart({ skill, history, coachMarks, goalStars, today }: Props): ReactNode {
  const [latest] = history;
  const isRatedThisSeason = !!latest && latest.ratedAt >= getPeriodStart('season', today);
  const [period, setPeriod] = useState<Period>(isRatedThisSeason ? 'season' : 'all');
  const from = getPeriodStart(period, today);
  const change = getRatingChange(history, { from, to: today });
  const points = change && change.ratings.length > 0 ? getChartPoints(change) : [];
  const coachPoints = coachMarks
    .map(({ mark, evaluation }) => ({ day: evaluation.date, value: mark.stars }))
    .filter(({ day }) => day >= from);
  return (
    <View style={layout.cards}>
      {latest && (
        <LargeNumber
          caption={getStarMeaning(skill.category, latest.stars)}
          value={latest.stars}
          unit={latest.stars === 1 ? 'star' : 'stars'}
        >
          {change && !change.isFirstRating && (
            <Change
              delta={change.change}
              text={`${Math.abs(change.change) || 'Same'} ${formatSince(change.since, today)}`}
            />
          )}
        </LargeNumber>
      )}
      <ChartPanel
        accessibilityLabel={describeChart(points, coachPoints, today)}
        points={points}
        secondSeries={{ label: 'Coach', points: coachPoints }}
        goal={goalStars ? { label: `Goal ${goalStars}`, value: goalStars } : undefined}
        extent={[1, MAX_STARS]}
        emptyText="Not rated in this range"
        today={today}
      />
      <PeriodSegments value={period} onChange={setPeriod} />
    </View>
  );
}
