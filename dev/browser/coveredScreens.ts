/**
 * A phone keeps the layout of a screen that another one covers. In a browser the stack navigator
 * sets `display: none`, where FlashList measures its rows as 0 high and so mounts all of them.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `#root [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }`;
  document.head.append(style);
}
