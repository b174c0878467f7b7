import { MAX_STARS } from '../skills/star-meanings';
import { pluralize } from '../words';

/** A target as `suggestTitle` receives it: "50", "3.8 s" or "4 stars". */
const TARGET_PATTERN = /^ to [\d.:]+( (stars?|[a-z]{1,2}))?$/;

/** "Juggling to 50", where `name` is a skill's or a test's. */
export function suggestTitle(name: string, targetText?: string): string {
  return targetText ? `${name} to ${targetText}` : name;
}

export function suggestSkillTitle(name: string, targetLevel: number | undefined): string {
  return suggestTitle(name, targetLevel ? pluralize(targetLevel, 'star') : undefined);
}

export function suggestUpkeepTitle(name: string): string {
  return `${name}: stay at ${MAX_STARS} stars`;
}

/** True if `title` is a suggestion for `name`, which the form may replace with another. */
export function isSuggestedTitle(title: string, name: string): boolean {
  if (title === name || title === suggestUpkeepTitle(name)) return true;
  return title.startsWith(name) && TARGET_PATTERN.test(title.slice(name.length));
}
