import { test } from './support/preview';
import { ANIMATION_MS, applyAppearance, reachState, scrollToSubject, STATES } from './support/states';

const LARGE_TEXT_SCALE = 1.3;
const APPEARANCES = [
  { name: 'light-390', colorScheme: 'light', width: 390 },
  { name: 'dark-390', colorScheme: 'dark', width: 390 },
  { name: 'light-320', colorScheme: 'light', width: 320 },
  { name: 'dark-320', colorScheme: 'dark', width: 320 },
  { name: 'large-text-390', colorScheme: 'light', width: 390, textScale: LARGE_TEXT_SCALE },
];

/** A browser has no equivalent of the phone's text size setting. Icons keep their size, as on a phone. */
function scaleText(scale) {
  const sizes = [...document.querySelectorAll('#root [dir]')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => style.fontFamily.startsWith('NotoSansJP'))
    .map(({ element, style }) => [element, parseFloat(style.fontSize), parseFloat(style.lineHeight)]);
  for (const [element, fontSize, lineHeight] of sizes) {
    Object.assign(element.style, {
      fontSize: `${fontSize * scale}px`,
      lineHeight: `${lineHeight * scale}px`,
    });
  }
}

for (const language of ['en', 'ja']) {
  for (const state of STATES) {
    test.describe(() => {
      test.use({ locale: language, expectedError: state.expectedError });

      test(`${state.id} ${language}`, async ({ preview }) => {
        await reachState(preview, state);
        for (const appearance of APPEARANCES) {
          await applyAppearance(preview, state, appearance);
          if (appearance.textScale) {
            await preview.page.evaluate(scaleText, appearance.textScale);
            await preview.page.waitForTimeout(ANIMATION_MS);
          }
          await scrollToSubject(preview, state);
          await preview.page.screenshot({
            path: `screenshots/${state.id}/${language}-${appearance.name}.png`,
          });
        }
      });
    });
  }
}
