import { getActivity, REPLACEMENT, splitClauses } from './activity';
import { parseMatchup } from './matchup';

const CANCELLED =
  /\b(cancell?ed|postponed|ppd|cxl|p-p|(rained|snowed)[- ](out|off)|rain[- ]?out|called off|^cancel$|(?<=(game|match|practi[cs]e|training) (is )?)off$)\b/i;
/** Before the word, these make it a possibility, a denial or history. */
const QUALIFIER_BEFORE =
  /\b(was|were|previously|originally|if|unless|until|only|not|never|rarely|no longer|maybe|possibly|probably|likely|be|for|of|from)\b|n['’]t\b/i;
const QUALIFIER_AFTER =
  /^\s*(only )?(if|unless|when|in case|in the event|from|date|last (week|time|\w+day)|in (bad|wet|severe)|(to|until|by) \d+(:\d\d| ?[ap]m| min| hour)\w*)\b/i;
/** What a remark can say before the word and still be about its own event, unlike "bus cancelled". */
const OWN_SUBJECT =
  /^\W*((this|the|all|event|session|game|match|practi[cs]e|training|today|tonight|now|is|has|been|sorry|officially|weather|rain|snow|heat|cold|storm|smoke|air quality|lightning|fields?|closed|league|club|coach|opponent)\b\W*)*$/i;
const MAKEUP = /\b(make[- ]?up|rescheduled|replay(ed)?|rearranged|new (date|time))\b/i;
const RAINOUT_MAKEUP = /\brain[- ]?out make[- ]?up\b/i;
/** As a remark, it says which game is being played. */
const POSTPONED_GAME = /\bpostponed (game|match|fixture)\b/i;
/** "Makeup TBD" and "rescheduled to March 20" point to another event than this one. */
const FUTURE_MAKEUP = /\b(tb[adc]|to|will|pending|rescheduled for|make[- ]?up (on|date|is))\b/i;

/** Whether `title` cancels its event, and the title without the words that concern a cancellation. */
export function parseCancellation(title: string): { cancelled: boolean; remainder: string } {
  const clauses = splitClauses(title);
  const index = clauses.findIndex((candidate) => CANCELLED.test(candidate));
  const clause = clauses[index] ?? '';
  const match = CANCELLED.exec(clause);
  if (!match) return { cancelled: false, remainder: title };

  const before = clause.slice(0, match.index);
  const after = clause.slice(match.index + match[0].length);
  const earlierText = clauses.slice(0, index).join(', ');
  const laterText = clauses.slice(index + 1).join(', ');
  const clauseActivity = getActivity(before);
  const earlierActivity = getActivity(earlierText);
  const isReplaced = REPLACEMENT.test(laterText) && !!getActivity(laterText);
  const isRemark = !!earlierActivity || (parseMatchup(earlierText)?.separator ?? 'dash') !== 'dash';
  const isAboutOtherEvent = clauseActivity
    ? !!earlierActivity && earlierActivity !== clauseActivity
    : isRemark && !OWN_SUBJECT.test(before) && !parseMatchup(before);
  if (isReplaced || isAboutOtherEvent) return { cancelled: false, remainder: title.replace(clause, '') };

  const isQualified = QUALIFIER_BEFORE.test(before.split(' ').slice(-3).join(' ')) || QUALIFIER_AFTER.test(after);
  const namesEarlierEvent = /^\s*(on |last )?(\d|\w+\.? \d|game|match|practi[cs]e|week|\w+day)/i.test(after);
  const isMakeup =
    RAINOUT_MAKEUP.test(clause) ||
    (isRemark && POSTPONED_GAME.test(clause)) ||
    (MAKEUP.test(title) && !FUTURE_MAKEUP.test(laterText) && namesEarlierEvent);
  const reason = /^\s*(due to|because|for|if|unless)\b/i.test(after) ? after : '';
  const remainder = title
    .replace(clause, before + after.slice(reason.length))
    .replace(/[[(]\s*[\])]|[*!]/g, '')
    .replace(/^[\s:–—-]+|[\s:–—-]+$/g, '');
  return { cancelled: !isQualified && !isMakeup, remainder };
}
