import type { EventType, HomeAway } from '../schedule/records';

export interface Wording {
  title: string;
  description?: string;
  location?: string;
  /** The calendar's name, which is taken as our team's. */
  team?: string;
}

export interface Meaning {
  type?: EventType;
  opponent?: string;
  homeAway?: HomeAway;
  cancelled: boolean;
}

type Matchup = Pick<Meaning, 'opponent' | 'homeAway'>;

const CALLED_OFF = /[[(*]*\b(cancell?ed|postponed|rained out|called off)\b[\])*!:]*/i;
const STILL_ON = /\b(for|of|if|not|unless|from|be) (\w+ )?(cancell?ed|postponed|rained out|called off)\b/i;
const DAY_OFF = /\bno (team )?(practice|training|game|match|session)(e?s)?\b|\b(rest day|day off|off day|bye)\b/i;
const OFF_THE_FIELD = /\b(meeting|party|dinner|banquet|photos?|pictures?|fundraiser|deadline|due|registration|film)\b/i;
const TYPE_WORDS: [EventType, RegExp][] = [
  ['practice', /\bpracti[cs]es?\b/i],
  ['training', /\b(training|clinic|camp|conditioning|fitness)\b/i],
  ['game', /\b(games?|match|scrimmage|friendly|tournament|playoffs?|cup|showcase|(semi|quarter)?finals?)\b/i],
  ['rest', /\b(spring|summer|fall|winter|holiday) break\b/i],
];

const VERSUS = /(?:^|\s)(?:vs\b\.?|v\.?(?=\s)|versus\b)/i;
const AT = /@|(?:^|\s)at\s/i;
const DIVIDER = /\s[-–—|]\s|:\s*/;
const STATED_SIDE = /[([](home|away|h|a)[)\]]|\b(home|away) (?:game|match)\b|\s[-–—|]\s(home|away)$/i;
const GAME_WORDS = /\b((home|away|league) )?(game|match|scrimmage|friendly)\b( #?\d+)?/gi;
const PLACE = /\b(park|fields?|complex|stadium|arena|cent(er|re)|dome|gym|pitch|turf)( #?\w{1,2})?$/i;
const NOBODY = /^(tb[adc]|unknown|opponent|\?*)$/i;
/** Words that a team's name has in one place and lacks in another. */
const FILLER = /^(fc|sc|the|team|soccer|club|schedule|calendar|fixtures|games|season|u\d+|\d+u|boys|girls)$/;

function nameWords(name: string): string[] {
  const plain = name
    .normalize('NFD')
    .replace(/[\u0300-\u036f.]/g, '')
    .toLowerCase();
  return plain.split(/[^\p{L}\p{N}]+/u).filter((word) => word && !FILLER.test(word));
}

/** How many words of our team's name this is. None if it has any other word. */
function likeness(side: string, team = ''): number {
  const ours = nameWords(team);
  const words = nameWords(side);
  return words.every((word) => ours.includes(word)) && words.some((word) => /\D/.test(word)) ? words.length : 0;
}

function firstName(text: string): string {
  return (
    text
      .trim()
      .split(/\s[-–—|]\s|\s*[([,@]|\sat\s/i)[0]
      ?.trim() ?? ''
  );
}

/** Nothing unless the text says which side we are. A missing first side ("vs Falcons") is ours. */
function matchupIn(text: string, { team, location }: Wording): (Matchup & { namesUs: boolean }) | undefined {
  const versus = VERSUS.exec(text);
  const mark = versus ?? AT.exec(text);
  if (!mark) return undefined;
  const before = `${text.slice(0, mark.index)} `.split(DIVIDER).at(-1)?.trim() ?? '';
  const first = before
    .replace(GAME_WORDS, '')
    .replace(/[([].*?[)\]]/g, '')
    .trim();
  const second = firstName(text.slice(mark.index + mark[0].length));
  const lead = likeness(first, team) - likeness(second, team);
  if (lead < 0 && first) return { opponent: first, homeAway: versus ? 'away' : 'home', namesUs: true };
  if (lead < 0 || (lead === 0 && first)) return undefined;

  const namesUs = lead > 0;
  if (versus) return { opponent: second, homeAway: 'home', namesUs };
  if (/^home$/i.test(second)) return { homeAway: 'home', namesUs };
  // "Game at Oakwood" and "Us at Mill Park" may name only where it is played.
  const isPlace = (before && !first) || PLACE.test(second) || second === location || typeIn(second);
  return isPlace ? undefined : { opponent: second, homeAway: 'away', namesUs };
}

function matchupInDescription(wording: Wording): Matchup | undefined {
  for (const line of wording.description?.split('\n') ?? []) {
    const stated = /^\s*opponent\s*:(.+)/i.exec(line)?.[1];
    if (stated) return { opponent: firstName(stated) };
    const matchup = matchupIn(line, wording);
    if (matchup?.namesUs) return matchup;
  }
  return undefined;
}

function typeIn(text: string): EventType | undefined {
  return TYPE_WORDS.find(([, words]) => words.test(text))?.[0];
}

/** What a club's words for an event say about it. What they leave unclear stays empty. */
export function meaningOf(wording: Wording): Meaning {
  const cancelled = CALLED_OFF.test(wording.title) && !STILL_ON.test(wording.title);
  const title = wording.title.replace(CALLED_OFF, '').replace(/^[\s–—-]+|[\s–—-]+$/g, '');
  if (DAY_OFF.test(title)) return { type: 'rest', cancelled };

  const inTitle = matchupIn(title, wording);
  // An opponent may be called "Elite Training Academy".
  const ownWords = title.replace(inTitle?.opponent ?? '', '').replace(wording.team ?? '', '');
  const type = typeIn(ownWords);
  if (type && type !== 'game') return { type, cancelled };
  if (!inTitle && OFF_THE_FIELD.test(ownWords)) return { cancelled };

  const matchup = inTitle ?? matchupInDescription(wording);
  if (!type && !matchup && !VERSUS.test(title)) return { cancelled };
  const side = STATED_SIDE.exec(title)?.slice(1).join('').toLowerCase();
  return {
    type: 'game',
    opponent: NOBODY.test(matchup?.opponent ?? '') ? undefined : matchup?.opponent,
    homeAway: side ? (side.startsWith('h') ? 'home' : 'away') : matchup?.homeAway,
    cancelled,
  };
}
