import { type Day, daysBetween, shiftDay } from '../days';
import { isSame } from '../sync/equality';
import type { EventValues, OpenedDate } from './event-form';
import { findNextWeekday, getWeekday, getWeekdayDistance } from './recurrence';
import { findSpan, listScheduledDates } from './series';
import { getActualWeekday, type WeeklyRule } from './weekly-rules';

export interface WeekdayChange {
  kind: 'move' | 'add' | 'remove';
  /** The rule after the change. */
  rule: WeeklyRule;
}

/** A date that moves by a week or more moves the start of all future dates, unless it moves back past other dates. */
export function isRestart({ series }: OpenedDate, initial: EventValues, values: EventValues): boolean {
  const distance = daysBetween(initial.date, values.date);
  if (distance > -7) return distance >= 7;
  return listScheduledDates(series, values.date, shiftDay(initial.date, -1), initial.date).length === 0;
}

/** The first recurrence date of `rule` that takes place on or after `from`. */
export function findFirstDate({ weekday, dayShift }: Pick<WeeklyRule, 'weekday' | 'dayShift'>, from: Day): Day {
  return findNextWeekday(shiftDay(from, -dayShift), weekday);
}

/** Moving a Tuesday to a Wednesday for all future moves every Tuesday, unless the user picked the days too. */
export function getTargetWeekdays(
  { span }: OpenedDate,
  initial: EventValues,
  { date, weekdays }: EventValues,
): number[] {
  const ownWeekday = getActualWeekday(span);
  const movesWeekday =
    date !== initial.date &&
    isSame(weekdays, initial.weekdays) &&
    weekdays.includes(ownWeekday) &&
    !weekdays.includes(getWeekday(date));
  return movesWeekday
    ? weekdays.map((weekday) => (weekday === ownWeekday ? getWeekday(date) : weekday)).sort()
    : weekdays;
}

/** The weekdays of `a` that `b` lacks, from Monday to Sunday, except that `firstWeekday` comes first. */
function subtractWeekdays(a: readonly number[], b: readonly number[], firstWeekday: number | undefined): number[] {
  const getRank = (weekday: number): number => (weekday === firstWeekday ? -1 : getWeekdayDistance(1, weekday));
  return a.filter((weekday) => !b.includes(weekday)).sort((x, y) => getRank(x) - getRank(y));
}

/** A weekday whose recurrence dates were moved away is taken, so a new weekday then borrows those of an unused one. */
function createAddedRule({ series }: OpenedDate, unusedRule: WeeklyRule, actualWeekday: number, from: Day): WeeklyRule {
  const { weekday } = unusedRule;
  const dayShift = getWeekdayDistance(weekday, actualWeekday);
  const firstDate = findFirstDate({ weekday, dayShift }, from);
  const isTaken = firstDate < unusedRule.firstDate && findSpan(series, firstDate)?.repeats;
  return { weekday, dayShift, repeats: true, firstDate: isTaken ? unusedRule.firstDate : firstDate };
}

/** A removed weekday and an added one make a move, so that each week keeps its id, its notes and its deletion. */
export function listWeekdayChanges(openedDate: OpenedDate, initial: EventValues, values: EventValues): WeekdayChange[] {
  const { date, span, rules } = openedDate;
  const targetWeekdays = getTargetWeekdays(openedDate, initial, values);
  const isMoved = values.date !== initial.date;
  const removed = subtractWeekdays(initial.weekdays, targetWeekdays, isMoved ? getActualWeekday(span) : undefined);
  const added = subtractWeekdays(targetWeekdays, initial.weekdays, isMoved ? getWeekday(values.date) : undefined);
  const enteredDistance = daysBetween(shiftDay(date, span.dayShift), values.date);

  const changes = rules
    .filter((rule) => rule.repeats && removed.includes(getActualWeekday(rule)))
    .map((rule): WeekdayChange => {
      const targetWeekday = added[removed.indexOf(getActualWeekday(rule))];
      if (targetWeekday === undefined) return { kind: 'remove', rule: { ...rule, repeats: false } };
      // The entered date tells a Sunday that moves to the next day from one that moves to the Monday before.
      const isEntered =
        isMoved &&
        rule.weekday === span.weekday &&
        targetWeekday === getWeekday(values.date) &&
        Math.abs(enteredDistance) < 7;
      const distance = isEntered ? enteredDistance : getWeekdayDistance(getActualWeekday(rule), targetWeekday);
      return { kind: 'move', rule: { ...rule, dayShift: rule.dayShift + distance } };
    });

  let unusedRules = rules.filter(({ repeats }) => !repeats);
  for (const weekday of added.slice(removed.length)) {
    const unusedRule = unusedRules.find((rule) => rule.weekday === weekday) ?? unusedRules[0];
    if (!unusedRule) break;
    unusedRules = unusedRules.filter((rule) => rule !== unusedRule);
    changes.push({ kind: 'add', rule: createAddedRule(openedDate, unusedRule, weekday, initial.date) });
  }
  return changes;
}
