import type { Profile, ProfileFact, ProfileVideo } from './profile';
import {
  formatLink,
  getNameSize,
  getProfileMetrics,
  hasVideosBesideFacts,
  type PageConstraints,
  type ProfileMetrics,
} from './profile-metrics';
import { estimateWidth, shortenText } from './text-width';

/** In CSS pixels. Labels are shortened before the type goes below `READABLE_FONT_SIZE`, which is 8.25 pt. */
const READABLE_FONT_SIZE = 11;
const MIN_FONT_SIZE = 6;
const MAX_FONT_SIZE = 19;
const FONT_SIZE_STEP = 0.25;
const MIN_PITCH_HEIGHT = 200;
/** The numbers of lines to which labels are shortened, in the order in which they are tried. */
const LABEL_LINE_LIMITS = [2, 1];
const MONO_CHARACTER_WIDTH = 0.6;
/** In ems: what a wrapped line leaves empty on average, because its next word does not fit. */
const WRAP_LOSS = 2.6;

export interface ProfileLayout {
  /** What is printed. Its longest labels are shortened if the page cannot hold them. */
  profile: Profile;
  metrics: ProfileMetrics;
  /** In CSS pixels, of the drawing that takes the space which a short profile leaves. It is 0 if there is no room. */
  pitchHeight: number;
}

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the height of each row of a grid with two columns. */
function pairHeights(cellHeights: readonly number[]): number[] {
  return cellHeights.flatMap((height, index) => (index % 2 === 0 ? Math.max(height, cellHeights[index + 1] ?? 0) : []));
}

/** Returns the room for each of two `auto` grid columns: at least half of `width`, and all that the other leaves. */
function splitWidth(width: number, leftTexts: readonly string[], rightTexts: readonly string[]): [number, number] {
  const getRemainder = (texts: readonly string[]): number =>
    Math.max(width / 2, width - Math.max(0, ...texts.map(estimateWidth)));
  return [getRemainder(rightTexts), getRemainder(leftTexts)];
}

function getGameCellWidths({ games }: Profile, { width, timeWidth, cellGap }: ProfileMetrics): [number, number] {
  const [titles, locations] = [games.map(({ title }) => title), games.map(({ location }) => location)];
  return splitWidth(width - timeWidth - 2 * cellGap, titles, locations);
}

function getHeaderTextWidth({ jerseyNumber }: Profile, { width, badgeSize, cellGap }: ProfileMetrics): number {
  return jerseyNumber ? width - badgeSize - cellGap : width;
}

function getVideoTextWidth({ columnWidth, qrCodeSize, qrCodeMargin }: ProfileMetrics): number {
  return columnWidth - qrCodeSize - qrCodeMargin;
}

/** Returns the height in ems that `profile` needs with the smallest gaps. */
function estimateHeight(profile: Profile, metrics: ProfileMetrics): number {
  const { width, columnWidth, lineHeight, labelSize, cellGap, rowGap, qrCodeMargin } = metrics;
  const estimateText = (text: string, cellWidth: number, size = 1): number => {
    const [textWidth, lineWidth] = [estimateWidth(text), cellWidth / size];
    return Math.ceil(textWidth / (textWidth > lineWidth ? lineWidth - WRAP_LOSS : lineWidth)) * size * lineHeight;
  };
  const estimateFact = ({ label, value }: ProfileFact, rowWidth: number): number => {
    const [labelWidth, valueWidth] = splitWidth(rowWidth - cellGap, [label], [value]);
    return Math.max(estimateText(label, labelWidth), estimateText(value, valueWidth));
  };
  const estimateVideo = ({ title, url }: ProfileVideo): number => {
    const textWidth = getVideoTextWidth(metrics);
    const linkLineCount = Math.ceil((formatLink(url).length * MONO_CHARACTER_WIDTH * labelSize) / (textWidth - 1));
    return Math.max(metrics.qrCodeSize, estimateText(title, textWidth) + linkLineCount * labelSize * lineHeight);
  };
  // The rule under a title and its margins take about 0.7 of the title's size.
  const estimateSection = (title: string, rowHeights: number[], gap = rowGap): number =>
    rowHeights.length > 0
      ? (estimateText(title, width) + 0.7) * labelSize + sum(rowHeights) + rowHeights.length * gap
      : 0;

  const headerWidth = getHeaderTextWidth(profile, metrics);
  const headerHeight =
    estimateText(profile.name, headerWidth, getNameSize(profile.name)) +
    estimateText(profile.summary, headerWidth, metrics.summarySize) +
    estimateText(profile.club, headerWidth);
  const videoHeights = profile.videos.map(estimateVideo);
  const factHeights = profile.facts.map((fact) => estimateFact(fact, columnWidth));
  const videoAndFactHeights = hasVideosBesideFacts(profile)
    ? [Math.max(estimateSection('Video', videoHeights, qrCodeMargin), estimateSection('Player', factHeights))]
    : [
        estimateSection('Video', pairHeights(videoHeights), qrCodeMargin),
        estimateSection('Player', pairHeights(factHeights)),
      ];
  const teamHeights = profile.teams.map((team) => estimateFact(team, width));
  const [titleWidth, locationWidth] = getGameCellWidths(profile, metrics);
  const gameHeights = profile.games.map(({ title, location }) =>
    Math.max(estimateText(title, titleWidth), estimateText(location, locationWidth)),
  );
  const contactWidth = profile.contact.length > 0 && profile.reference.length > 0 ? columnWidth : width;
  const estimateLines = (lines: string[]): number[] => lines.map((line) => estimateText(line, contactWidth));

  const blockHeights = [
    Math.max(headerHeight, profile.jerseyNumber ? metrics.badgeSize : 0),
    profile.figures.length > 0 ? metrics.figuresHeight : 0,
    estimateText(profile.statement, width),
    ...videoAndFactHeights,
    estimateSection(profile.teamsTitle, teamHeights),
    estimateSection(profile.gamesTitle, gameHeights),
    Math.max(
      estimateSection('Contact', estimateLines(profile.contact)),
      estimateSection('Reference', estimateLines(profile.reference)),
    ),
  ].filter(Boolean);
  return sum(blockHeights) + blockHeights.length * metrics.minBlockGap;
}

/** Returns the width in ems that the strip of figures needs with each label on one line. */
function estimateFiguresWidth({ figures }: Profile, metrics: ProfileMetrics): number {
  const { cellGap, labelSize, figureSize, figuresPadding } = metrics;
  const widths = figures.map(({ label, value }) =>
    Math.max(label.length * MONO_CHARACTER_WIDTH * labelSize, estimateWidth(value) * figureSize),
  );
  return sum(widths) + figures.length * cellGap + 2 * figuresPadding;
}

function fitsPage(profile: Profile, metrics: ProfileMetrics): boolean {
  return estimateFiguresWidth(profile, metrics) <= metrics.width && estimateHeight(profile, metrics) <= metrics.height;
}

/** Shortens the names that come from other records. What was typed on the profile, links and figures stay whole. */
function shortenLabels(profile: Profile, metrics: ProfileMetrics, maxLineCount: number): Profile {
  const shortenCell = (text: string, cellWidth: number, lineCount = maxLineCount): string =>
    shortenText(text, lineCount > 1 ? (cellWidth - WRAP_LOSS) * lineCount : cellWidth);
  const shortenFact = ({ label, value }: ProfileFact, rowWidth: number): ProfileFact => {
    const remainingWidth = rowWidth - metrics.cellGap - estimateWidth(value);
    return { label: shortenCell(label, Math.max(remainingWidth, rowWidth / 3)), value };
  };
  const [titleWidth, locationWidth] = getGameCellWidths(profile, metrics);
  return {
    ...profile,
    club: shortenCell(profile.club, getHeaderTextWidth(profile, metrics)),
    // A title has the height of its QR code to fill.
    videos: profile.videos.map(({ title, url }) => ({
      title: shortenCell(title, getVideoTextWidth(metrics), maxLineCount + 1),
      url,
    })),
    facts: profile.facts.map((fact) => shortenFact(fact, metrics.columnWidth)),
    teams: profile.teams.map((team) => shortenFact(team, metrics.width)),
    games: profile.games.map(({ time, title, location }) => ({
      time,
      title: shortenCell(title, titleWidth),
      location: shortenCell(location, locationWidth),
    })),
  };
}

/** Returns the least shortened form of `profile` that is readable, with the range in which its font size lies. */
function shortenUntilReadable(profile: Profile, page: PageConstraints): [Profile, minSize: number, maxSize: number] {
  const metrics = getProfileMetrics(page, READABLE_FONT_SIZE);
  if (fitsPage(profile, metrics)) return [profile, READABLE_FONT_SIZE, MAX_FONT_SIZE];
  let shortened = profile;
  for (const maxLineCount of LABEL_LINE_LIMITS) {
    shortened = shortenLabels(profile, metrics, maxLineCount);
    if (fitsPage(shortened, metrics)) return [shortened, READABLE_FONT_SIZE, READABLE_FONT_SIZE];
  }
  return [shortened, MIN_FONT_SIZE, READABLE_FONT_SIZE];
}

/** Fits `fullProfile` to one page. Its size is estimated and not measured, because Android prints without running scripts. */
export function createProfileLayout(fullProfile: Profile, page: PageConstraints): ProfileLayout {
  const [profile, minSize, maxSize] = shortenUntilReadable(fullProfile, page);
  let [fitting, tooLarge] = [minSize, maxSize];
  while (tooLarge - fitting > FONT_SIZE_STEP) {
    const middle = (fitting + tooLarge) / 2;
    if (fitsPage(profile, getProfileMetrics(page, middle))) fitting = middle;
    else tooLarge = middle;
  }
  const metrics = getProfileMetrics(page, fitting);
  const spareHeight = Math.floor((metrics.height - estimateHeight(profile, metrics) - metrics.minBlockGap) * fitting);
  return { profile, metrics, pitchHeight: spareHeight >= MIN_PITCH_HEIGHT ? spareHeight : 0 };
}
