import { html, type Html } from '../reports/html';
import { PAGE_COLOR, PAGE_FONT } from '../reports/page';
import { createPrintDocument, getPrintableArea, type PaperSize, type PrintDocument } from '../reports/print';
import { renderPitch } from './pitch-html';
import { parsePositions } from './positions';
import type { Profile, ProfileFact, ProfileGame, ProfileVideo } from './profile';
import { createProfileLayout, type ProfileLayout } from './profile-layout';
import { formatLink, getNameSize, hasVideosBesideFacts } from './profile-metrics';
import { createQrCode, type QrCode } from './qr-code';

/** Keeps a print engine's rounding from starting a second page. */
const PAGE_SLACK = 8;

function createStyleSheet({ profile, metrics }: ProfileLayout): string {
  const { fontSize, height, lineHeight, minBlockGap, columnGap, cellGap, rowGap, timeWidth, labelSize } = metrics;
  const { badgeSize, summarySize, figureSize, figuresHeight, figuresPadding, qrCodeSize, qrCodeMargin } = metrics;
  const numberSize = badgeSize * (profile.jerseyNumber.length > 2 ? 0.46 : 0.63);
  const { ink, muted, panel, display, accent, accentText } = PAGE_COLOR;
  return `
    main { display: flex; flex-direction: column; min-height: ${height}em; font-size: ${fontSize}px;
      line-height: ${lineHeight} }
    h1, h2, p { margin: 0 }
    a { color: inherit; text-decoration: none }
    .gap { flex: 1 0 ${minBlockGap}em; max-height: 4em }
    header { display: flex; justify-content: space-between; align-items: center; gap: ${cellGap}em }
    h1 { font-size: ${getNameSize(profile.name)}em; letter-spacing: -0.01em }
    .summary { font-size: ${summarySize}em }
    .badge { flex: none; display: grid; place-items: center; width: ${badgeSize}em; height: ${badgeSize}em;
      border-radius: 1.7em; background: ${display}; color: ${accent}; white-space: nowrap }
    .badge b { padding-left: 0.1em; font: 700 ${numberSize}em/1 ${PAGE_FONT.dotMatrix} }
    .figures { display: flex; align-items: center; gap: ${profile.figures.length > 3 ? cellGap : 4}em; height: ${figuresHeight}em;
      justify-content: ${profile.figures.length > 3 ? 'space-between' : 'start'}; padding: 0 ${figuresPadding}em; border-radius: 1.1em;
      background: ${panel}; overflow-wrap: normal }
    .figures b { display: block; font-size: ${figureSize}em; line-height: 1.15 }
    h2, small { display: block; font: 400 ${labelSize}em/${lineHeight} ${PAGE_FONT.mono} }
    .figures small { color: ${muted}; text-transform: uppercase }
    h2 { margin-bottom: 0.3em; padding-bottom: 0.3em; border-bottom: 1px solid ${ink}; color: ${accentText}; font-weight: 700;
      letter-spacing: 0.06em; text-transform: uppercase }
    .columns { display: flex; gap: ${columnGap}em }
    .columns section { flex: 1; min-width: 0 }
    .grid { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); column-gap: ${columnGap}em }
    .line, .fact, .games { margin-top: ${rowGap}em }
    .fact { display: grid; grid-template-columns: auto auto; gap: ${cellGap}em }
    .fact span { color: ${muted} }
    .fact b { text-align: right }
    .games { display: grid; grid-template-columns: ${timeWidth}em auto auto; gap: ${rowGap}em ${cellGap}em }
    .games b { white-space: nowrap }
    .video { display: flex; align-items: center; gap: ${qrCodeMargin}em; margin-top: ${qrCodeMargin}em }
    .video svg { flex: none; width: ${qrCodeSize}em; height: ${qrCodeSize}em }
    .video small { word-break: break-all }
    .pitch { flex: none; border-radius: 1.1em; background: ${panel} }
    .line:first-of-type { font-weight: 700 }`;
}

function renderVideo({ title, url }: ProfileVideo, qrCode: QrCode | undefined): Html {
  return html`<a class="video" href="${url}"
    >${qrCode?.image}<span><b>${title}</b><small>${formatLink(url)}</small></span></a
  >`;
}

function renderFact({ label, value }: ProfileFact): Html {
  return html`<p class="fact"><span>${label}</span><b>${value}</b></p>`;
}

function renderFigure({ label, value }: ProfileFact): Html {
  return html`<p><b>${value}</b><small>${label}</small></p>`;
}

function renderGame({ time, title, location }: ProfileGame): Html {
  return html`<b>${time}</b><span>${title}</span><span>${location}</span>`;
}

function renderLine(line: string): Html {
  return html`<p class="line">${line}</p>`;
}

function renderSection(title: string, rows: Html[]): Html | undefined {
  return rows.length > 0
    ? html`<section>
        <h2>${title}</h2>
        ${rows}
      </section>`
    : undefined;
}

function renderGridSection(title: string, cells: Html[]): Html | undefined {
  return renderSection(title, cells.length > 1 ? [html`<div class="grid">${cells}</div>`] : cells);
}

function renderColumns(left: Html | undefined, right: Html | undefined): Html | undefined {
  return (left ?? right) && html`<div class="columns">${left}${right}</div>`;
}

function renderHeader({ name, summary, club, jerseyNumber }: Profile): Html {
  return html`<header>
    <div>
      <h1>${name}</h1>
      <p class="summary">${summary}</p>
      <p>${club}</p>
    </div>
    ${jerseyNumber && html`<div class="badge"><b>${jerseyNumber}</b></div>`}
  </header>`;
}

/** One page. The type shrinks for a full profile, and a short one gets a drawing of the player's positions. */
export function createProfileDocument(fullProfile: Profile, paperSize: PaperSize): PrintDocument {
  const { width, height } = getPrintableArea(paperSize);
  const pageHeight = height - PAGE_SLACK;
  const qrCodes = fullProfile.videos.map(({ url }) => createQrCode(url));
  const minQrCodeSize = Math.max(0, ...qrCodes.map((qrCode) => qrCode?.minSize ?? 0));
  const layout = createProfileLayout(fullProfile, { width, height: pageHeight, minQrCodeSize });

  const { profile, pitchHeight } = layout;
  const { figures, statement, videos, facts, teams, games, contact, reference } = profile;
  const videoRows = videos.map((video, index) => renderVideo(video, qrCodes[index]));
  const factRows = facts.map(renderFact);
  const blocks = [
    figures.length > 0 && html`<div class="figures">${figures.map(renderFigure)}</div>`,
    statement && html`<p>${statement}</p>`,
    pitchHeight > 0 && renderPitch(parsePositions(profile.positions), width, pitchHeight),
    ...(hasVideosBesideFacts(profile)
      ? [renderColumns(renderSection('Video', videoRows), renderSection('Player', factRows))]
      : [renderGridSection('Video', videoRows), renderGridSection('Player', factRows)]),
    renderSection(profile.teamsTitle, teams.map(renderFact)),
    renderSection(
      profile.gamesTitle,
      games.length > 0 ? [html`<div class="games">${games.map(renderGame)}</div>`] : [],
    ),
    renderColumns(
      renderSection('Contact', contact.map(renderLine)),
      renderSection('Reference', reference.map(renderLine)),
    ),
  ].flatMap((block) =>
    block
      ? html`<div class="gap"></div>
          ${block}`
      : [],
  );
  const body = html`${renderHeader(profile)}${blocks}`;
  return createPrintDocument(profile.title, paperSize, body, createStyleSheet(layout));
}
