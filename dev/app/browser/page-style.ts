/** CSS that makes the browser preview follow a phone's layout behaviour. */
export const PAGE_STYLE = `
  html { background: #0D0D0D; color-scheme: dark }
  /* A multiline input grows with its content. */
  textarea { field-sizing: content }
  /* An inactive screen keeps its size. FlashList renders every row, or none, when it measures rows as 0 high. */
  #root [style*="display: none"] { display: flex !important; content-visibility: hidden }
  /* An inactive tab is not painted. */
  #root [style*="z-index: -1"] > [aria-hidden="true"] { content-visibility: hidden }`;
