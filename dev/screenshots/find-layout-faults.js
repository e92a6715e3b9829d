/**
 * Runs in the page. Lists text that leaves the window, is cut short, or overlaps other text.
 * Text under a sheet, a toast or a scrolled edge is skipped, since it is not on top.
 */
export function findLayoutFaults() {
  const faults = [];
  const boxes = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    const text = walker.currentNode.textContent.trim().slice(0, 40);
    const range = document.createRange();
    range.selectNode(walker.currentNode);
    const [box] = range.getClientRects();
    if (text === '' || box === undefined) continue;
    if (!element.contains(document.elementFromPoint(box.left + 2, box.top + box.height / 2)))
      continue;

    const isCut =
      element.scrollWidth > element.clientWidth + 1 &&
      getComputedStyle(element).display !== 'inline';
    if (isCut) faults.push(`cut short: ${text}`);
    else if (box.right > innerWidth && !element.closest('[role=radiogroup]')) {
      faults.push(`outside the window: ${text}`);
    } else boxes.push({ text, box });
  }

  for (const [index, a] of boxes.entries()) {
    for (const b of boxes.slice(index + 1)) {
      const width = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      const height = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
      if (width > 2 && height > Math.min(a.box.height, b.box.height) * 0.6) {
        faults.push(`overlap: ${a.text} / ${b.text}`);
      }
    }
  }
  return faults;
}
