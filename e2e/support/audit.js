import axe from 'axe-core';

/** What axe finds serious or critical, one line each. */
export async function axeFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

/** The controls that are under 44 points either way. */
export const smallTargets = (page) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'button, a, input, [role=tab], [role=radio], [role=checkbox], [role=switch]',
      ),
    ]
      .filter((control) => control.checkVisibility({ opacityProperty: true }))
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map((control) => `under 44 points: ${control.ariaLabel ?? control.textContent}`),
  );

/** The text that runs off the side of the screen, or out of a box that is filled or hides it. */
export const clippedText = (page) =>
  page.evaluate(() => {
    function isClipped(text) {
      const range = document.createRange();
      range.selectNode(text);
      const { left, right } = range.getBoundingClientRect();
      for (let box = text.parentElement; box; box = box.parentElement) {
        const { overflowX, textOverflow, backgroundColor } = getComputedStyle(box);
        if (overflowX === 'auto' || textOverflow === 'ellipsis') return false;
        const edges = box.getBoundingClientRect();
        const bounds = overflowX === 'hidden' || backgroundColor !== 'rgba(0, 0, 0, 0)';
        if (bounds && (left < edges.left - 1 || right > edges.right + 1)) return true;
      }
      return right > innerWidth;
    }
    const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    const clipped = [];
    while (texts.nextNode()) {
      const text = texts.currentNode;
      if (text.data.trim() && text.parentElement.checkVisibility() && isClipped(text)) {
        clipped.push(`clipped: ${text.data}`);
      }
    }
    return clipped;
  });
