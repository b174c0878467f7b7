import { normalizeName } from '../../games/names';
import { getActivity } from './activity';

/** The two sides of "A vs B", "A at B" or "A - B". A side is empty where the text leaves it out. */
export interface Matchup {
  separator: 'versus' | 'at' | 'dash';
  first: string;
  second: string;
  /** What follows `second` after a dash or a slash, if it could be either the rest of that name or a place. */
  unclearSuffix?: string;
}

const DASH = /\s[-–—]\s/;
const SEPARATORS: [Matchup['separator'], RegExp][] = [
  ['versus', /(?:^|[\s(])(?:vs\b\.?|v\.?(?=\s)|versus\b|against\b)/i],
  ['at', /@|(?:^|\s)(?:at|away to)\s/i],
];
/** A small-sided format, such as "3 v 3". */
const GAME_FORMAT = /\b(\d{1,2}) vs?\.? \1\b/gi;
const GAME_LABEL =
  /\b((home|away|league|cup|friendly|playoff|make[- ]?up|rescheduled|practice) )*(game|match|scrimmage|friendly|(semi|quarter)?-?final)\b( #?\d{1,3}\b)?|\b(home|away|make[- ]?up)\s*$/gi;
const NOTE_WORDS =
  /\b(field|pitch|court|home|away|neutral|league|division|group|round|week|day|night|arrive|wear|bring|kits?|jerseys?|uniforms?|kick[- ]?off|make[- ]?up|rescheduled|moved|updated|tentative|confirmed|indoor|outdoor|tb[adc])\b|\d:\d|\d ?[ap]m\b/i;
const AGE_GROUP = /\b([bg]?u-?\d{1,2}[bg]?|\d{1,2}u|[bg]?20[012]\d[bg]?|\d\d[bg])\b/i;
const CLUB_WORDS = /\b([a-z]?fc|[a-z]?sc|united|city|town|rovers|rangers|athletic|academy)\b/i;
const SQUAD_WORD = /^(red|blue|white|black|green|gold|silver|gr[ae]y|navy|orange|purple|north|south|east|west)$/i;
const VENUE =
  /\b(park|commons|fields?|complex|stadium|arena|cent(er|re)|dome|gym|pitch|turf|grounds?|sportsplex|fieldhouse|clubhouse|facility|elementary|middle school|rec|home)( #?\w{1,2})?$|^\d{1,2}(:\d\d| ?[ap]m)/i;
const PLACEHOLDER =
  /^(tb[adc]\b.*|unknown|opponent( tb[adc])?|to be .*|(#?\d|[a-z]\d)|play-?offs?|tournament|championship|(semi|quarter)?-?finals?|game|match|scrimmage|friendly|kids|parents|coaches|players|\?*)$|\b(winners?|losers?|runners?[- ]up|seed|bracket|\d(st|nd|rd|th) (place|in)|(pool|group) \w)\b/i;
/** Words that describe a game or a squad, and name no team. */
const LABEL_WORDS =
  /\b(soccer|football|futsal|boys|girls|varsity|jv|freshman|[bg]?u-?\d{1,2}[bg]?|\d{1,2}u|league|week|round|pool|play|group|stage|home|away|first|last|season|opener|homecoming|(section|region|nation)al|district|conference|state|make[- ]?up|of|for|the|\d+(st|nd|rd|th)?)\b/gi;
const COMPETITION =
  /\b(cup|tournament|tourney|play-?offs?|championship|showcase|(section|region|nation)als|invitational)$/i;
/** Teams are called "Hawks" or "Waves". These plurals are what places are called. */
const PLACE_PLURAL =
  /\b(falls|hills|heights|gardens|meadows|oaks|pines|woods|springs|lakes|farms|acres|downs|flats|lanes|courts|sports)$/i;
/** Where a name ends and a remark begins: a symbol, a score, a time, or a word that no team's name goes on with. */
const NAME_END = new RegExp(
  [
    /[,|@·•*!;~]|:\s|\s[/+]\s|(?<=\S)\s*\p{So}/u,
    /\s([wltd] )?\d+ ?[-:] ?\d\d?(\s|$)(?<!\d\d-\d\d\s?)|\s\d{1,2}([:.]\d\d| ?[ap]m\b)/u,
    /(?<=\S)\s(at|(on|in|for) (the|field|pitch|turf|\w+day|\d+)|ko|kick[- ]?off|arriv(e|al)|meet|wear|bring|re-?scheduled|moved|updated|make[- ]?up)\b/u,
    /(?<=\S)\s(new (time|date|venue|location)|(time|date|venue|location|field) (changed?|tb[adc])|(field|pitch|court) #?\d+|(league |cup |home |away )?(game|match|scrimmage|friendly))\b/u,
    /\s(home|away)\s*$/u,
  ]
    .map(({ source }) => source)
    .join('|'),
  'iu',
);
const BRACKETS = /\s*[([][^()[\]]*[)\]]/g;
/** A coach's surname or a color that tells one club's teams apart, as in "Otters (Pell)". */
const NAME_SUFFIX = /^ \(\p{Lu}\p{Ll}[\p{L}’'-]+\)$/u;

export const isVenue = (name: string): boolean => VENUE.test(name) && !AGE_GROUP.test(name);
export const isPlaceholder = (name: string): boolean => PLACEHOLDER.test(name);
export const isCompetition = (name: string): boolean => COMPETITION.test(name);
export const hasClubWords = (name: string): boolean => CLUB_WORDS.test(name) || AGE_GROUP.test(name);

/** Whether `name` is a team's on its face, where it could also be a place's. */
export function looksLikeTeam(name: string): boolean {
  return hasClubWords(name) || (/[^su’']s$/.test(name) && !PLACE_PLURAL.test(name) && !isVenue(name));
}

/** Whether `text` stands where a team's name would without being one, as "Week 3" or "State Cup" does. */
export function isLabel(text: string): boolean {
  const otherWords = text.replace(LABEL_WORDS, '').trim();
  return !/\p{L}/u.test(otherWords) || COMPETITION.test(otherWords);
}

function isNote(text: string): boolean {
  return NOTE_WORDS.test(text) || isVenue(text) || !!getActivity(text);
}

/** Whether a dash is inside a name, as in "RSC - Tri-County U12" or "Harbor 2014G - West". */
function continuesName(previous: string, next: string): boolean {
  if (!previous || !next || isNote(next) || isNote(previous)) return false;
  const isClubCode = /^[A-Z]{2,6}$/.test(previous);
  const isNumbered = /\d/.test(previous) && previous.includes(' ');
  return isClubCode || SQUAD_WORD.test(next) || (isNumbered && /^\p{Lu}\S*$/u.test(next));
}

function splitNames(text: string): string[] {
  const names: string[] = [];
  for (const segment of text.split(DASH).map((part) => part.trim())) {
    const previous = names.at(-1) ?? '';
    if (continuesName(previous, segment)) names[names.length - 1] = `${previous} - ${segment}`;
    else names.push(segment);
  }
  return names;
}

function removeAnnotations(text: string): string {
  return text.replace(BRACKETS, (annotation) =>
    NAME_SUFFIX.test(annotation) && !isNote(annotation) ? annotation : '',
  );
}

function trimName(name = ''): string {
  const trimmed = name.replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}.)]+$/gu, '').replace(/\s+/g, ' ');
  return trimmed.includes('(') ? trimmed : trimmed.replace(/\).*/, '');
}

function getLastName(text: string): string {
  const name = splitNames(`${removeAnnotations(text).split(/[:|]/).at(-1)} `).at(-1);
  return trimName(name?.replace(GAME_LABEL, '').replace(/^\s*#\d+\s/, ''));
}

export function getFirstName(text: string): string {
  const words = removeAnnotations(text).replace(/^\s*((home|away):|#\d+\s|\p{So}+)/iu, '');
  return trimName(splitNames(words.slice(0, NAME_END.exec(words)?.index))[0]);
}

/** Removes the words with which `location` begins from the end of `name`, if a whole team's name comes before them. */
export function removeTrailingPlace(name: string, location: string | null | undefined): string {
  const locationWords = `${normalizeName(location ?? '')} `;
  const words = name.split(' ');
  for (let wordCount = 1; wordCount < words.length; wordCount++) {
    const team = words.slice(0, wordCount).join(' ');
    const place = words.slice(wordCount).join(' ');
    const isWholeName = looksLikeTeam(team) && !isLabel(team.replace(CLUB_WORDS, ''));
    if (isWholeName && !SQUAD_WORD.test(place) && locationWords.startsWith(`${normalizeName(place)} `))
      return trimName(team);
  }
  return name;
}

function findUnclearSuffix(text: string, name: string): string | undefined {
  const laterText = /^\s[-–—/]\s(\p{Lu}.*)/u.exec(text.slice(text.indexOf(name) + name.length))?.[1];
  const suffix = laterText && getFirstName(laterText);
  return suffix && !isNote(suffix) && !isLabel(suffix) ? suffix : undefined;
}

export function parseMatchup(line: string): Matchup | undefined {
  const text = line.replace(GAME_FORMAT, '');
  for (const [separator, pattern] of SEPARATORS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const first = getLastName(text.slice(0, match.index));
    const laterText = text.slice(match.index + match[0].length);
    const second = getFirstName(laterText);
    return { separator, first, second, unclearSuffix: findUnclearSuffix(laterText, second) };
  }
  // A fixture list may give only the opponent and the side, as in "Cove Rovers (A)".
  const fixtureName = /^([^:()]+) \((h|a|home|away)\)$/i.exec(text)?.[1];
  if (
    fixtureName &&
    !DASH.test(fixtureName) &&
    !isNote(fixtureName) &&
    !isLabel(fixtureName) &&
    looksLikeTeam(fixtureName)
  )
    return { separator: 'versus', first: '', second: trimName(fixtureName) };
  const [before, after, ...others] = text.split(DASH);
  if (!before || !after || others.length > 0) return undefined;
  const [first, second] = [getLastName(before), getFirstName(after)];
  return !first || isNote(first) || isNote(second) ? undefined : { separator: 'dash', first, second };
}
