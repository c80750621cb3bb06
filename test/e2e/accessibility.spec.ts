import axe from 'axe-core';
import { expect, test } from './support/preview';
import { applyAppearance, reachState, STATES } from './support/states';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(page) {
  const { violations } = await page.evaluate(
    (tags) => window.axe.run('#root', { runOnly: tags, resultTypes: ['violations'] }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
}

for (const state of STATES) {
  test.describe(() => {
    test.use({ expectedError: state.expectedError });

    test(`${state.id} has no WCAG violation in either colour scheme`, async ({ preview }) => {
      await reachState(preview, state);
      await preview.page.evaluate(axe.source);
      for (const colorScheme of ['light', 'dark']) {
        await applyAppearance(preview, state, { colorScheme, width: 390 });
        expect(await findViolations(preview.page)).toEqual([]);
      }
    });
  });
}
