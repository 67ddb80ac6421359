import type { Page } from '@playwright/test';

interface LayoutProblem {
  type: 'pageOverflow' | 'truncated' | 'clipped';
  text: string;
}

/** Runs in the page, so it can use nothing from this module's scope. */
function inspectLayout(): LayoutProblem[] {
  const TOLERANCE_PIXELS = 1.5;
  const CONTROL_SELECTOR =
    'input, button, [role=button], [role=radio], [role=tab], [role=switch]';

  function hasOwnText(element: Element): boolean {
    return [...element.childNodes].some(
      node => node instanceof Text && node.data.trim() !== '',
    );
  }

  function isTruncated(element: Element): boolean {
    const { overflowX, webkitLineClamp, fontSize } = getComputedStyle(element);
    // Glyphs can exceed a tight line height by a few pixels; a hidden line exceeds it by more.
    const hasHiddenLine =
      element.scrollHeight - element.clientHeight > parseFloat(fontSize) * 0.8;
    return (
      (overflowX !== 'visible' && element.scrollWidth > element.clientWidth) ||
      (webkitLineClamp !== 'none' && hasHiddenLine)
    );
  }

  /** Content wholly outside its container, such as a closed sheet, is hidden and not clipped. */
  function crossesEdge(start: number, end: number, edges: number[]): boolean {
    return edges.some(
      edge => start < edge - TOLERANCE_PIXELS && end > edge + TOLERANCE_PIXELS,
    );
  }

  function isClipped(
    element: Element,
    overflowProperty: 'overflowX' | 'overflowY',
  ): boolean {
    const [start, end] =
      overflowProperty === 'overflowX'
        ? (['left', 'right'] as const)
        : (['top', 'bottom'] as const);
    const bounds = element.getBoundingClientRect();
    for (
      let ancestor = element.parentElement;
      ancestor;
      ancestor = ancestor.parentElement
    ) {
      const overflow = getComputedStyle(ancestor)[overflowProperty];
      if (overflow === 'auto' || overflow === 'scroll') {
        return false;
      }
      const limits = ancestor.getBoundingClientRect();
      if (
        overflow !== 'visible' &&
        crossesEdge(bounds[start], bounds[end], [limits[start], limits[end]])
      ) {
        return true;
      }
    }
    return false;
  }

  const problems: LayoutProblem[] = [];
  if (document.body.scrollWidth > window.innerWidth) {
    problems.push({
      type: 'pageOverflow',
      text: `scrollWidth=${document.body.scrollWidth}`,
    });
  }
  for (const element of document.body.querySelectorAll('*')) {
    const isText = hasOwnText(element);
    const isVisible = element.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    });
    if (!isVisible || !(isText || element.matches(CONTROL_SELECTOR))) {
      continue;
    }
    const text = element.textContent || (element.ariaLabel ?? element.tagName);
    if (isText && isTruncated(element)) {
      problems.push({ type: 'truncated', text });
    } else if (
      isClipped(element, 'overflowX') ||
      isClipped(element, 'overflowY')
    ) {
      problems.push({ type: 'clipped', text });
    }
  }
  return problems;
}

/** Describes horizontal overflow, text with an ellipsis, and text or controls that a container cuts. */
export async function findLayoutProblems(
  page: Page,
  allowedTruncation?: RegExp,
): Promise<string[]> {
  const problems = await page.evaluate(inspectLayout);
  return problems
    .filter(
      ({ type, text }) =>
        type === 'pageOverflow' || !allowedTruncation?.test(text),
    )
    .map(({ type, text }) => `${type}: ${text}`);
}
