import { Dimensions, type TextProps } from 'react-native';

/** The part of a React fiber that leads from a DOM element to the props of its components. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** How React Native for Web renders a `Text` or a `TextInput`, and a nested `Text`. */
const TEXT_SELECTOR = "[dir='auto'], [dir='auto'] span";
const SCALE = 'min(var(--font-scale), var(--max-font-scale))';
const SCALED_TEXT_RULE = `[style*='--max-font-scale'] {
  font-size: calc(var(--base-font-size) * ${SCALE}) !important;
  line-height: calc(var(--base-line-height) * ${SCALE}) !important;
}`;

let fontScale = 1;
let textObserver: MutationObserver | undefined;

/** Scales text as a phone's text size setting does, which a browser has no equivalent of. */
export function setFontScale(scale: number): void {
  if (scale === fontScale) return;
  fontScale = scale;
  textObserver ??= startScaling();
  document.documentElement.style.setProperty('--font-scale', String(scale));
  visualViewport?.dispatchEvent(new Event('resize'));
}

function startScaling(): MutationObserver {
  const sheet = new CSSStyleSheet();
  sheet.insertRule(SCALED_TEXT_RULE);
  document.adoptedStyleSheets.push(sheet);
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  markNewText();
  const observer = new MutationObserver(markNewText);
  observer.observe(document.body, { subtree: true, childList: true });
  return observer;
}

function markNewText(): void {
  const selector = `:is(${TEXT_SELECTOR}):not([style*='--max-font-scale'])`;
  // Every size is read before any is written, so that the page is restyled once.
  const texts = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const { style } = element;
    style.setProperty('--base-font-size', fontSize);
    style.setProperty('--base-line-height', lineHeight);
    style.setProperty('--max-font-scale', String(getMaxFontScale(element)));
  }
}

/** React Native for Web leaves the scaling props out of the DOM, so they are read from React. */
function getMaxFontScale(element: HTMLElement): number {
  const entries = Object.entries(element) as [string, Fiber][];
  let fiber = entries.find(([key]) => key.startsWith('__reactFiber'))?.[1].return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return 1;
}
