import { shiftDay } from '@cleatbook/domain/days';
import { findGame, type Game, listGames } from '@cleatbook/domain/games/games';
import type { VideoInput, VideoOutput } from '@cleatbook/domain/videos/form';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SelectField, type SheetForm } from '@/components/form';
import { shortDate } from '@/components/format';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';

/** The games on offer lie within these days of the video's date. */
const DAYS_BEFORE = 120;
const DAYS_AFTER = 1;

export function GameField({ form }: { form: SheetForm<VideoInput, VideoOutput> }): ReactNode {
  const recordSet = useRecordSet();
  const today = useToday();
  const [athleteId, date, gameId] = useWatch({ control: form.control, name: ['athleteId', 'date', 'gameId'] });
  const linkedGame = findGame(recordSet, gameId);
  const games = listGames(recordSet, athleteId, shiftDay(date, -DAYS_BEFORE), shiftDay(date, DAYS_AFTER)).reverse();
  if (linkedGame && !games.some(({ id }) => id === linkedGame.id)) games.unshift(linkedGame);
  if (games.length === 0) return null;
  // The video may name its game by the id of its event.
  const getValue = ({ id }: Game): string => (gameId && id === linkedGame?.id ? gameId : id);
  return (
    <SelectField
      form={form}
      name="gameId"
      label="Linked game"
      emptyText="None"
      noMatchText="No such game. Change the video’s date to see older ones."
      options={games.map((game) => ({ value: getValue(game), title: game.title, detail: shortDate(game.date, today) }))}
      onChange={() => form.setValue('kind', 'game')}
    />
  );
}
