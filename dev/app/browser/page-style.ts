/** CSS that makes the browser preview follow a phone's layout behaviour. */
export const PAGE_STYLE = `
  html { background: #151514; color-scheme: dark }
  /* Text can be selected only where a component sets the selectable prop. */
  #root { user-select: none }
  /* A focused input shows its caret, and no outline. */
  input, textarea { outline: none }
  /* Siblings are painted in source order, so an icon covers a gradient before it. */
  svg { position: relative }
  /* A multiline input grows with its content. */
  textarea { field-sizing: content }
  /* An inactive screen keeps its size. FlashList renders every row, or none, when it measures rows as 0 high. */
  #root [style*="display: none"] { display: flex !important }
  /* It is not painted. The rule is on its children, because Chromium can fail to unhide the element that React changes. */
  #root [style*="display: none"] > *, #root [style*="z-index: -1"] > [aria-hidden="true"] > * { content-visibility: hidden }`;
