/**
 * CSS that makes the browser preview follow a phone's layout behaviour. `content-visibility` would hide a screen faster,
 * but Chromium can leave it hidden when one of its elements is removed as it is uncovered.
 */
export const PAGE_STYLE = `
  html { background: #0D0D0D; color-scheme: dark }
  /* Text can be selected only where a component sets the selectable prop. */
  #root { user-select: none }
  /* A date or time input is transparent, so its icon need not be loaded. */
  ::-webkit-calendar-picker-indicator { display: none }
  /* A multiline input grows with its content. */
  textarea { field-sizing: content }
  /* An inactive screen keeps its size. FlashList renders every row, or none, when it measures rows as 0 high. */
  #root [style*="display: none"] { display: flex !important; visibility: hidden }
  /* An inactive tab is not painted. */
  #root [style*="z-index: -1"] > [aria-hidden="true"] { visibility: hidden }`;
