import { getPrintableArea, type PaperSize } from '../reports/print';
import type { Profile, ProfileFact, ProfileVideo } from './profile';

/** In ems of the page's font size. The style sheet and the height estimate share them. */
export const PROFILE_LAYOUT = {
  lineHeight: 1.4,
  minBlockGap: 1.1,
  columnGap: 2.4,
  cellGap: 0.9,
  rowGap: 0.35,
  badgeSize: 7,
  summarySize: 1.2,
  labelSize: 0.75,
  figuresHeight: 5.6,
  timeWidth: 12,
};

const MAX_FONT_SIZE = 17.5;
/** More figures than `MAX_LARGE_FIGURES` fit their strip only up to this size. */
const MAX_CROWDED_FONT_SIZE = 15;
const MAX_LARGE_FIGURES = 5;
const MIN_QR_CODE_SIZE = 76;
const MIN_FONT_SIZE = 6;
const FONT_SIZE_STEP = 0.25;
const MAX_PRINTED_URL_LENGTH = 100;
const MONO_CHARACTER_WIDTH = 0.6;
/** The share of a wrapped line that holds text. */
const LINE_FILL = 0.92;

/** Returns a link without its scheme or, if nobody would type it, a phrase that cannot be mistaken for a cut link. */
export function formatLink(url: string): string {
  const address = url.replace(/^https?:\/\/(www\.)?/, '');
  return address.length <= MAX_PRINTED_URL_LENGTH ? address : 'Open the video';
}

function estimateCharacterWidth(character: string): number {
  if (character > '\u024F' || 'MWmw@%'.includes(character)) return 1.1;
  if (" .,:;'ijlftr".includes(character)) return 0.32;
  return character === character.toLowerCase() ? 0.59 : 0.72;
}

/** In ems, and on the generous side for the bold face. */
function estimateWidth(text: string): number {
  return sum([...text].map(estimateCharacterWidth));
}

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function estimateTextHeight(text: string, width: number, size = 1): number {
  const lineCount = (estimateWidth(text) * size) / width;
  return Math.ceil(lineCount > 1 ? lineCount / LINE_FILL : lineCount) * size * PROFILE_LAYOUT.lineHeight;
}

/** In CSS pixels. It has a minimum, so that a camera can read it on a page with small type. */
export function getQrCodeSize(fontSize: number): number {
  return Math.max(MIN_QR_CODE_SIZE, Math.round(5 * fontSize));
}

/** In ems. */
export function getNameSize(name: string): number {
  return estimateWidth(name) > 12 ? 2 : 3;
}

function estimateFactHeight({ label, value }: ProfileFact, width: number): number {
  // Each of the two cells wraps by itself, which can take one line more than their text together.
  const height = estimateTextHeight(label + value, width - PROFILE_LAYOUT.cellGap);
  return height > PROFILE_LAYOUT.lineHeight ? height + PROFILE_LAYOUT.lineHeight : height;
}

function estimateVideoHeight({ title, url }: ProfileVideo, width: number, codeSize: number): number {
  const { cellGap, labelSize, lineHeight } = PROFILE_LAYOUT;
  const textWidth = width - codeSize - cellGap;
  const linkLineCount = Math.ceil(
    (formatLink(url).length * MONO_CHARACTER_WIDTH * labelSize) / (textWidth * LINE_FILL),
  );
  return Math.max(codeSize, estimateTextHeight(title, textWidth) + linkLineCount * labelSize * lineHeight);
}

/** Returns the height in CSS pixels that `profile` needs at `fontSize`, with the smallest gaps. */
function estimateHeight(profile: Profile, pageWidth: number, fontSize: number): number {
  const { minBlockGap, columnGap, cellGap, rowGap, badgeSize, summarySize, figuresHeight, timeWidth } = PROFILE_LAYOUT;
  const width = pageWidth / fontSize;
  const columnWidth = (width - columnGap) / 2;
  const nameWidth = profile.jerseyNumber ? width - badgeSize - cellGap : width;
  const gameCellWidth = (width - timeWidth - 2 * cellGap) / 2;
  const estimateSection = (title: string, rowHeights: number[]): number =>
    rowHeights.length > 0
      ? estimateTextHeight(title, width) + rowGap + sum(rowHeights) + rowHeights.length * rowGap
      : 0;
  const estimateLines = (lines: string[]): number[] => lines.map((line) => estimateTextHeight(line, columnWidth));

  const headerHeight =
    estimateTextHeight(profile.name, nameWidth, getNameSize(profile.name)) +
    estimateTextHeight(profile.summary, nameWidth, summarySize) +
    estimateTextHeight(profile.club, nameWidth);
  const videoHeights = profile.videos.map((video) =>
    estimateVideoHeight(video, columnWidth, getQrCodeSize(fontSize) / fontSize),
  );
  const factHeights = profile.facts.map((fact) => estimateFactHeight(fact, columnWidth));
  const teamHeights = profile.teams.map((team) => estimateFactHeight(team, width));
  const gameHeights = profile.games.map(({ title, location }) =>
    Math.max(estimateTextHeight(title, gameCellWidth), estimateTextHeight(location, gameCellWidth)),
  );
  const blockHeights = [
    Math.max(headerHeight, profile.jerseyNumber ? badgeSize : 0),
    profile.figures.length > 0 ? figuresHeight : 0,
    estimateTextHeight(profile.statement, width),
    Math.max(estimateSection('Video', videoHeights), estimateSection('Player', factHeights)),
    estimateSection(profile.teamsTitle, teamHeights),
    estimateSection(profile.gamesTitle, gameHeights),
    Math.max(
      estimateSection('Contact', estimateLines(profile.contact)),
      estimateSection('Reference', estimateLines(profile.reference)),
    ),
  ].filter(Boolean);
  return (sum(blockHeights) + blockHeights.length * minBlockGap) * fontSize;
}

/**
 * Returns the largest font size, in CSS pixels, at which `profile` fits one page. It is estimated and not measured,
 * because Android prints without running scripts.
 */
export function chooseFontSize(profile: Profile, paperSize: PaperSize): number {
  const { width, height } = getPrintableArea(paperSize);
  let [fitting, tooLarge] = [
    MIN_FONT_SIZE,
    profile.figures.length > MAX_LARGE_FIGURES ? MAX_CROWDED_FONT_SIZE : MAX_FONT_SIZE,
  ];
  while (tooLarge - fitting > FONT_SIZE_STEP) {
    const middle = (fitting + tooLarge) / 2;
    if (estimateHeight(profile, width, middle) <= height) fitting = middle;
    else tooLarge = middle;
  }
  return fitting;
}
