import { median } from 'es-toolkit';
import { exportNotebook, openSettingsRow, uploadFiles } from './support/journeySteps';
import { expect, test } from './support/preview';

const ROUND_COUNT = 5;
const SCROLL_FRAME_COUNT = 60;
const SCROLL_STEP_PX = 40;

/** Runs in the page: from a click to the first frame after `expectedText` is added to the document. */
function measureClickMs(element, expectedText) {
  return new Promise((resolve) => {
    const startMs = performance.now();
    const observer = new MutationObserver((mutations) => {
      const addedNodes = mutations.flatMap((mutation) => [...mutation.addedNodes]);
      if (!addedNodes.some((node) => node.textContent.includes(expectedText))) return;
      observer.disconnect();
      requestAnimationFrame(() => resolve(performance.now() - startMs));
    });
    observer.observe(document.body, { childList: true, subtree: true });
    element.click();
  });
}

/** Runs in the page: the duration of each frame while the card's list scrolls. */
async function measureScrollFrames(card, { frameCount, stepPx }) {
  let list = card;
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
  const durationsMs = [];
  for (let previousMs = await new Promise(requestAnimationFrame); durationsMs.length < frameCount;) {
    list.scrollTop += stepPx;
    const nowMs = await new Promise(requestAnimationFrame);
    durationsMs.push(nowMs - previousMs);
    previousMs = nowMs;
  }
  return durationsMs;
}

async function measureScreens(preview, scenario) {
  const { page, findByRole } = preview;
  const findFirstCard = () => page.getByRole('button', { name: /パークサイド木場/ }).first();
  await preview.openScenario(scenario);
  const detailMs = await findFirstCard().evaluate(measureClickMs, 'Before you decide');
  await preview.pressButton('Back');
  const scrollOptions = { frameCount: SCROLL_FRAME_COUNT, stepPx: SCROLL_STEP_PX };
  const framesMs = await findFirstCard().evaluate(measureScrollFrames, scrollOptions);
  const compareMs = await findByRole('tab', 'Compare').evaluate(measureClickMs, 'Differences only');
  return { detailMs, compareMs, medianFrameMs: median(framesMs), longestFrameMs: Math.max(...framesMs) };
}

async function measureBackup(preview) {
  const { page, pressButton, findByRole } = preview;
  await preview.openTab('Settings');
  const exportMs = await findByRole('button', /^Export all data/).evaluate(
    measureClickMs,
    preview.t('backup.export.done'),
  );
  const file = await exportNotebook(preview);

  await preview.openScenario('offline');
  await openSettingsRow(preview, 'backup.import.title');
  const validationStartMs = performance.now();
  await uploadFiles(page, [{ ...file, mimeType: 'application/json' }], () => pressButton('Choose files'));
  await findByRole('button', 'Import').waitFor();
  const importCheckMs = performance.now() - validationStartMs;
  const importMs = await findByRole('button', 'Import').evaluate(measureClickMs, 'View properties');
  return { exportMs, importCheckMs, importMs, exportByteCount: file.buffer.length };
}

for (const [scenario, propertyCount] of [
  ['twenty', 20],
  ['thousand', 1_000],
]) {
  test(`times the screens with ${propertyCount} properties`, async ({ preview }) => {
    const rounds = [];
    while (rounds.length < ROUND_COUNT) rounds.push(await measureScreens(preview, scenario));
    const medians = Object.keys(rounds[0]).map((key) => [key, median(rounds.map((round) => round[key]))]);
    const figures = [...medians, ...Object.entries(await measureBackup(preview))];

    await preview.pressButton('View properties');
    await expect(preview.findByRole('radio', `All ${propertyCount}`)).toBeVisible();
    console.log(
      JSON.stringify({
        propertyCount,
        ...Object.fromEntries(figures.map(([key, value]) => [key, Math.round(value)])),
      }),
    );
  });
}
