import type { EventType } from '../../schedule/records';

/** `other` is an event at which nobody plays. */
export type Activity = EventType | 'other';

/** In order of precedence within one clause: "Camp fees due" is no camp, and "Cup training" is no game. */
const ACTIVITY_PATTERNS: [Activity, RegExp][] = [
  [
    'other',
    /\b(deadline|due|registration|sign[- ]?ups?|fees?|payment|orders?|pick[- ]?up (day|night)|(kits?|jerseys?|uniforms?|gear) (pick[- ]?up|collection|fitting|hand[- ]?out|return)|volunteers?|duty|check[- ]?in|watch(ing)?|film|video|referees?|coaches|hotel|travel (day|to))\b/i,
  ],
  ['game', /\b(practi[cs]e|training) (game|match)\b/i],
  ['practice', /\bpracti[cs]es?\b/i],
  [
    'training',
    /\b(trainings?|clinic|camp|conditioning|fitness|agility|(foot)?skills|weight room|(skill|keepers?|technical) (session|night))\b/i,
  ],
  [
    'other',
    /\b(meeting|party|dinner|lunch|breakfast|pizza|pasta|game night|banquet|picnic|bbq|potluck|social|bonding|celebration|ceremony|awards?|medals|presentation|trip|outing|parade|photos?|pictures?|fundraiser)\b/i,
  ],
  [
    'game',
    /\b(games?|match(es|day)?|fixture|scrimmages?|friendly|tournament|tourney|jamboree|play-?offs?|championships?|invitational|shootout|(section|region)als|cup|showcase|(semi|quarter)?finals?)\b/i,
  ],
  ['rest', /\b((spring|summer|fall|autumn|winter|holiday|thanksgiving|christmas|easter|term) break|rest day)\b/i],
];

const NO_ACTIVITY =
  /\bno (\w+ )?(practi[cs]e|training|game|match|session|soccer|football)(e?s)?\b|\b(day off|off day|off week|bye)\b/i;
/** Mentions another event, as in "Team dinner after practice". */
const REFERENCE = /\b(after|before|following|instead of|pre|post)[- ](the |our )?\w+( (game|match))?/gi;
const CLAUSE_SEPARATOR = /\s[-–—|/]\s|[:;,()[\]*!·•]/;
export const REPLACEMENT = /\b(instead(?! of)|only)\b/i;

export function splitClauses(text: string): string[] {
  return text
    .split(CLAUSE_SEPARATOR)
    .map((clause) => clause.trim())
    .filter(Boolean);
}

function getClauseActivity(clause: string): Activity | undefined {
  if (NO_ACTIVITY.test(clause)) return 'rest';
  const ownWords = clause.replace(REFERENCE, '');
  return ACTIVITY_PATTERNS.find(([, pattern]) => pattern.test(ownWords))?.[0];
}

/** The activity of the first clause that names one, unless a later clause replaces it. */
export function getActivity(text: string): Activity | undefined {
  const clauses = splitClauses(text);
  const replacements = clauses.filter((clause) => REPLACEMENT.test(clause));
  return [...replacements, ...clauses].map(getClauseActivity).find(Boolean);
}
