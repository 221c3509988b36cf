import AxeBuilder from '@axe-core/playwright';
import { TARGET } from '../../src/constants/layout';
import { onScreen } from './app';

const CONTROL_SELECTOR =
  'button, input, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';

export async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

export const findSmallTargets = page =>
  onScreen(page.locator(CONTROL_SELECTOR)).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(
          control =>
            Math.min(control.offsetWidth, control.offsetHeight) < minSize,
        )
        .map(control => control.ariaLabel ?? control.textContent),
    TARGET,
  );

/** Lists text and number inputs that overflow their own box, a clipping ancestor or the viewport. */
export const findClippedText = page =>
  onScreen(
    page.locator('[dir=auto]:not(input), input[inputmode=decimal]'),
  ).evaluateAll(elements => {
    const TOLERANCE_PX = 1;

    /** The box of the nearest ancestor that clips `element`, or null if that ancestor scrolls. */
    function getClipBox(element, overflowProperty) {
      const parent = element.parentElement;
      const overflow = getComputedStyle(parent)[overflowProperty];
      if (overflow === 'auto') return null;
      if (overflow === 'hidden' || parent === document.body)
        return parent.getBoundingClientRect();
      return getClipBox(parent, overflowProperty);
    }

    function measureOverflow(element) {
      const box = element.getBoundingClientRect();
      const horizontalClip = getClipBox(element, 'overflowX') ?? box;
      const verticalClip = getClipBox(element, 'overflowY') ?? box;
      return Math.max(
        element.scrollWidth - element.clientWidth,
        horizontalClip.left - box.left,
        box.right - horizontalClip.right,
        box.bottom - verticalClip.bottom,
      );
    }

    return elements
      .filter(element => measureOverflow(element) > TOLERANCE_PX)
      .map(element => element.value ?? element.textContent);
  });
