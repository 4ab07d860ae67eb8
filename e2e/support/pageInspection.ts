// These functions are serialized and run in the page, so they use nothing from module scope.

/** Approximates the system's large text setting, which the web build cannot receive. */
export function scaleText(factor: number): void {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea'),
  ].filter(
    (element) =>
      !element.dataset.isScaled &&
      !element.closest('[data-testid="tab-bar"]') &&
      !getComputedStyle(element).fontFamily.includes('ionicons'),
  );
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.isScaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}

/** Lists small touch targets, text outside the viewport, broken words and untranslated keys. */
export function findLayoutFaults(): string[] {
  const faults: string[] = [];
  const controlSelector =
    'button, a, input, textarea, [role="button"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]';

  for (const element of document.querySelectorAll<HTMLElement>('body *')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
    const { width, height, left, right } = element.getBoundingClientRect();
    if (element.matches(controlSelector) && Math.min(width, height) < 43.5) {
      faults.push(
        `touch target ${Math.round(width)}x${Math.round(height)}: ${element.ariaLabel ?? element.textContent}`,
      );
    }
    for (const node of element.childNodes) {
      if (!(node instanceof Text) || !node.data.trim() || element.matches('textarea')) continue;
      if (
        /^[a-z]\w*([.:][a-z]\w*)+$|{{|\bundefined\b|\bNaN\b|\[object /.test(node.data) &&
        !/\.(com|org|test|csv|json|zip|pdf)$/.test(node.data)
      ) {
        faults.push(`untranslated text: ${node.data}`);
      }
      let scrollContainer: HTMLElement | null = element;
      while (scrollContainer && !/auto|scroll/.test(getComputedStyle(scrollContainer).overflowX))
        scrollContainer = scrollContainer.parentElement;
      if (!scrollContainer && (left < -1 || right > innerWidth + 1))
        faults.push(`text outside the viewport: ${node.data}`);
      for (const word of node.data.matchAll(/(?<!\S)\p{L}{2,20}(?![^\s,.])/gu)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (
          new Set([...range.getClientRects()].map((rectangle) => Math.round(rectangle.top))).size >
          1
        )
          faults.push(`word broken across lines: ${word[0]}`);
      }
    }
  }
  return faults;
}
