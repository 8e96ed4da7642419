import {Dimensions} from 'react-native';
import {HEADER_MAX_FONT_SCALE} from '../../src/components/Screen';

const TEXT_SELECTOR = '[dir="auto"], input, textarea';

function scaleText(element: HTMLElement, scale: number): void {
  element.style.removeProperty('font-size');
  element.style.removeProperty('line-height');
  const {fontSize, lineHeight} = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  element.style.lineHeight =
    lineHeight === 'normal' ? '' : `${parseFloat(lineHeight) * scale}px`;
}

/** Imitates the system's text size, which a browser does not have. */
export function simulateFontScale(fontScale: number): void {
  const reportScale = () =>
    Object.assign(Dimensions.get('window'), {fontScale});
  reportScale();
  Dimensions.addEventListener('change', reportScale);

  const scaledClassNames = new WeakMap<HTMLElement, string>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      TEXT_SELECTOR,
    )) {
      // Icons ignore the font scale on a phone too.
      const isIcon = element.style.fontFamily === 'MaterialDesignIcons';
      if (!isIcon && scaledClassNames.get(element) !== element.className) {
        scaledClassNames.set(element, element.className);
        scaleText(
          element,
          element.dataset.testid === 'header-title'
            ? Math.min(fontScale, HEADER_MAX_FONT_SCALE)
            : fontScale,
        );
      }
    }
  }).observe(document.body, {
    childList: true,
    subtree: true,
    attributeFilter: ['class'],
  });
}
