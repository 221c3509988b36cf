import { TAB_LABEL_SCALE_LIMIT } from '../../src/constants/typography';

/** Scales text as a phone's text size setting does. Icons keep their size there too. */
export function enlargeText(scale: number) {
  for (const sheet of document.styleSheets) {
    for (const rule of sheet.cssRules) {
      if (!(rule instanceof CSSStyleRule)) continue;
      for (const property of ['font-size', 'line-height']) {
        const size = rule.style.getPropertyValue(property);
        if (size.endsWith('px'))
          rule.style.setProperty(property, `calc(${size} * var(--text-scale))`);
      }
    }
  }
  document.head.appendChild(document.createElement('style')).textContent = `
    :root { --text-scale: ${scale} }
    [data-testid^='tab-'] { --text-scale: ${Math.min(scale, TAB_LABEL_SCALE_LIMIT)} }
  `;
}
