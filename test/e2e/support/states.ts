import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { NARROW_SCREEN_WIDTH } from '../../../src/theme/tokens';
import path from 'node:path';

export const ANIMATION_MS = 600;
const STATES_DIRECTORY = path.join(__dirname, '../states');
const SHORT_PHONE_HEIGHT = 640;
const REGULAR_PHONE_HEIGHT = 844;
const requireModule = createRequire(__filename);

/**
 * Every screen, sheet, dialog and state. Each file in `states/` exports `states`, a list of:
 * - `name` and `scenario`;
 * - `steps(preview)`, which reaches the state;
 * - `scrollTo(preview)`, a locator to bring near the top of the screen;
 * - `height`, a taller viewport for a long page;
 * - `expectedError`, text of a console error that the state causes on purpose.
 */
export const STATES = readdirSync(STATES_DIRECTORY).flatMap((fileName) =>
  requireModule(path.join(STATES_DIRECTORY, fileName)).states.map((state) => ({
    ...state,
    id: `${path.parse(fileName).name}-${state.name}`,
  })),
);

export async function reachState(preview, { scenario, steps }) {
  await preview.openScenario(scenario);
  await steps?.(preview);
}

export async function applyAppearance(preview, state, { colorScheme, width }) {
  const { page } = preview;
  await page.emulateMedia({ colorScheme });
  const phoneHeight = width < NARROW_SCREEN_WIDTH ? SHORT_PHONE_HEIGHT : REGULAR_PHONE_HEIGHT;
  await page.setViewportSize({ width, height: state.height ?? phoneHeight });
  await page.waitForTimeout(ANIMATION_MS);
  // A click while a sheet slides in makes the browser scroll the sheet's container, which a phone never does.
  await page
    .locator('[role=dialog] > div')
    .evaluateAll((containers) => containers.forEach((container) => container.scrollTo(0, 0)));
}

export async function scrollToSubject(preview, state) {
  if (state.scrollTo === undefined) return;
  await state.scrollTo(preview).evaluate((element) => {
    element.style.scrollMarginTop = '76px';
    element.scrollIntoView({ block: 'start' });
  });
  await preview.page.waitForTimeout(ANIMATION_MS / 2);
}
