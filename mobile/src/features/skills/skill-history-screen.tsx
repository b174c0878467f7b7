import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { signed } from '@cleatbook/domain/words';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListBody } from '@/components/page/body';
import { Card } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { shortDate } from '@/components/format';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { Page } from '@/components/page/page';
import { RoundButton } from '@/components/page/round-button';
import { Section } from '@/components/page/section';
import { spokenStars, Stars } from '@/components/page/stars';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { RatingChart } from './rating-chart';

type Rating = ActiveRecord<'skillRating'>;

interface Props {
  skill: ActiveRecord<'skill'>;
  /** Newest first. */
  history: readonly Rating[];
  today: Day;
  nameOf(memberId: string | null | undefined): string | undefined;
  onRate(): void;
  onOpenRating(id: string): void;
  onDeleteRating(id: string): void;
  onEditSkill(): void;
  onBack(): void;
}

function SpokenStars({ stars }: { stars: number | undefined }): ReactNode {
  return (
    <View role="img" aria-label={spokenStars(stars)}>
      <Stars stars={stars} />
    </View>
  );
}

export function SkillHistoryScreen({ skill, history, today, nameOf, ...on }: Props): ReactNode {
  const renderRating = (rating: Rating, index: number): ReactNode => {
    const change = rating.stars - (history[index + 1] ?? rating).stars;
    const date = shortDate(rating.ratedAt, today);
    return (
      <SwipeToDelete
        id={rating.id}
        label={`Delete the rating of ${date}`}
        onDelete={() => on.onDeleteRating(rating.id)}
      >
        <Card onPress={() => on.onOpenRating(rating.id)} style={layout.lines}>
          <View style={layout.spread}>
            <Text variant="strong" style={layout.shrink}>
              {date}
              {'  '}
              <Text variant="detail" tone="muted">
                {nameOf(rating.authorMemberId)}
              </Text>
            </Text>
            <View style={layout.inline}>
              <SpokenStars stars={rating.stars} />
              <Text variant="detail" tabular tone={change < 0 ? 'red' : 'green'} style={styles.change}>
                {change !== 0 && signed(change)}
              </Text>
            </View>
          </View>
          {!!rating.notes && (
            <Text tone="muted" numberOfLines={8}>
              {rating.notes}
            </Text>
          )}
          <OtherVersionMark record={rating} />
        </Card>
      </SwipeToDelete>
    );
  };
  return (
    <Page
      title={skill.name}
      onBack={on.onBack}
      end={skill.isCustom && <RoundButton icon={Pencil} label="Edit Skill" onPress={() => on.onEditSkill()} />}
    >
      <ListBody
        items={history}
        keyOf={(rating) => rating.id}
        render={renderRating}
        empty={<EmptyState title="No Ratings Yet" hint="Rate it now and again later to see it grow." />}
        action={{ title: 'Rate Skill', onPress: on.onRate }}
      >
        {history.length > 0 && (
          <Section isMinor title="Rating" end={<SpokenStars stars={history[0]?.stars} />}>
            <RatingChart history={history} today={today} />
          </Section>
        )}
        {history.length > 0 && <Section title="History" />}
      </ListBody>
    </Page>
  );
}

const styles = StyleSheet.create({ change: { minWidth: 18 } });
