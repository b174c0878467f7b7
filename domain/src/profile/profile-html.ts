import { encode } from 'uqr';
import { html, type Html } from '../reports/html';
import { PAGE_COLOR, PAGE_FONT } from '../reports/page';
import { createPrintDocument, getPrintableArea, type PaperSize, type PrintDocument } from '../reports/print';
import type { Profile, ProfileFact, ProfileGame, ProfileVideo } from './profile';
import { chooseFontSize, formatLink, getNameSize, getQrCodeSize, PROFILE_LAYOUT } from './profile-layout';

/** The code of a longer link is too dense to scan at its printed size. */
const MAX_QR_URL_LENGTH = 270;
/** Keeps a print engine's rounding from starting a second page. */
const PAGE_SLACK = 8;

function createStyleSheet(profile: Profile, paperSize: PaperSize): string {
  const {
    lineHeight,
    minBlockGap,
    columnGap,
    cellGap,
    rowGap,
    badgeSize,
    summarySize,
    labelSize,
    figuresHeight,
    timeWidth,
  } = PROFILE_LAYOUT;
  const { ink, muted, panel, display, accent, accentText } = PAGE_COLOR;
  const fontSize = chooseFontSize(profile, paperSize);
  return `
    main { display: flex; flex-direction: column; min-height: ${getPrintableArea(paperSize).height - PAGE_SLACK}px;
      font-size: ${fontSize}px; line-height: ${lineHeight} }
    h1, h2, p { margin: 0 }
    a { color: inherit; text-decoration: none }
    .gap { flex: 1 0 ${minBlockGap}em; max-height: 3em }
    header { display: flex; justify-content: space-between; align-items: center; gap: ${cellGap}em }
    h1 { font-size: ${getNameSize(profile.name)}em; line-height: 1.3; letter-spacing: -0.01em }
    .summary { font-size: ${summarySize}em }
    .badge { flex: none; display: grid; place-items: center; width: ${badgeSize}em; height: ${badgeSize}em;
      border-radius: 1.7em; background: ${display}; color: ${accent}; white-space: nowrap }
    .badge b { padding-left: 0.1em; font: 700 ${profile.jerseyNumber.length > 2 ? 3.2 : 4.4}em/1 ${PAGE_FONT.dotMatrix} }
    .figures { display: flex; align-items: center; gap: ${profile.figures.length > 3 ? cellGap : 4}em; height: ${figuresHeight}em;
      justify-content: ${profile.figures.length > 3 ? 'space-between' : 'start'}; padding: 0 1.6em; border-radius: 1.1em;
      background: ${panel}; overflow-wrap: normal }
    .figures b { display: block; font-size: 2.1em; line-height: 1.15 }
    h2, small { display: block; font: 400 ${labelSize}em/${lineHeight} ${PAGE_FONT.mono} }
    .figures small { color: ${muted}; text-transform: uppercase }
    h2 { margin-bottom: 0.3em; padding-bottom: 0.3em; border-bottom: 1px solid ${ink}; color: ${accentText}; font-weight: 700;
      letter-spacing: 0.06em; text-transform: uppercase }
    .columns { display: flex; gap: ${columnGap}em }
    .columns section { flex: 1; min-width: 0 }
    .row { display: flex; gap: ${cellGap}em; margin-top: ${rowGap}em }
    .fact { justify-content: space-between }
    .fact span { min-width: 3.6em; color: ${muted} }
    .fact b { min-width: 5em; text-align: right }
    .game b { flex: 0 0 ${timeWidth}em; white-space: nowrap }
    .game span { flex: 1 }
    .video { align-items: center }
    .video svg { flex: none; width: ${getQrCodeSize(fontSize)}px; height: ${getQrCodeSize(fontSize)}px }
    .line:first-of-type { font-weight: 700 }`;
}

function renderQrCode(url: string): Html | undefined {
  if (url.length > MAX_QR_URL_LENGTH) return undefined;
  // Any mask is valid. Scoring all eight would block a phone for several times as long.
  const { data, size } = encode(url, { border: 2, maskPattern: 2, boostEcc: true });
  const path = data.map((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')).join('')).join('');
  return html`<svg role="img" aria-label="QR code" viewBox="0 0 ${size} ${size}">
    <path d="${path}" />
  </svg>`;
}

function renderVideo({ title, url }: ProfileVideo): Html {
  return html`<a class="row video" href="${url}"
    >${renderQrCode(url)}<span><b>${title}</b><small>${formatLink(url)}</small></span></a
  >`;
}

function renderFact({ label, value }: ProfileFact): Html {
  return html`<p class="row fact"><span>${label}</span><b>${value}</b></p>`;
}

function renderFigure({ label, value }: ProfileFact): Html {
  return html`<p><b>${value}</b><small>${label}</small></p>`;
}

function renderGame({ time, title, location }: ProfileGame): Html {
  return html`<p class="row game"><b>${time}</b><span>${title}</span><span>${location}</span></p>`;
}

function renderLine(line: string): Html {
  return html`<p class="row line">${line}</p>`;
}

function renderSection(title: string, rows: Html[]): Html | undefined {
  return rows.length > 0
    ? html`<section>
        <h2>${title}</h2>
        ${rows}
      </section>`
    : undefined;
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

/** One page. The type shrinks for a full profile, and the gaps between its blocks grow for a short one. */
export function createProfileDocument(profile: Profile, paperSize: PaperSize): PrintDocument {
  const { figures, statement, videos, facts, teams, games, contact, reference } = profile;
  const blocks = [
    figures.length > 0 && html`<div class="figures">${figures.map(renderFigure)}</div>`,
    statement && html`<p>${statement}</p>`,
    renderColumns(renderSection('Video', videos.map(renderVideo)), renderSection('Player', facts.map(renderFact))),
    renderSection(profile.teamsTitle, teams.map(renderFact)),
    renderSection(profile.gamesTitle, games.map(renderGame)),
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
  return createPrintDocument(profile.title, paperSize, body, createStyleSheet(profile, paperSize));
}
