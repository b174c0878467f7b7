/**
 * On a phone, a covered screen keeps its size. In a browser the router collapses it, and a list that measures its rows
 * as 0 high then draws all of them, or none.
 */
export function keepCoveredScreensLaidOut(): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('#root [style*="display: none"] { display: flex !important; visibility: hidden }');
  document.adoptedStyleSheets.push(sheet);
}
