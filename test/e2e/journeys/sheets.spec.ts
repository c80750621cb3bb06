import { expect, test } from '../support/preview';

async function openDetailMenu(preview) {
  await preview.openScenario('populated');
  await preview.openDetail();
  await preview.pressButton(preview.t('detail.more'));
}

// Not a role query, which would skip a closed sheet that is still drawn.
function findSheets({ page }) {
  return page.locator('[role=dialog]');
}

test('a sheet is removed when its content changes during closing', async ({ preview }) => {
  await openDetailMenu(preview);
  await preview.pressButton(preview.t('detail.compare.remove'));
  await expect(findSheets(preview)).toHaveCount(0);
});

test('a sheet is removed when the window is resized after a backdrop tap', async ({ preview }) => {
  await openDetailMenu(preview);
  await preview.findByRole('button', preview.t('common.delete')).hover();
  await preview.page.mouse.click(10, 100);
  await preview.page.setViewportSize({ width: 320, height: 640 });
  await expect(findSheets(preview)).toHaveCount(0);
});

test('a sheet keeps its last row reachable when the window becomes shorter than it', async ({ preview }) => {
  await openDetailMenu(preview);
  const lastRow = preview.findByRole('button', preview.t('common.delete'));
  await lastRow.hover();
  await preview.page.setViewportSize({ width: 320, height: 360 });

  await expect(async () => {
    await lastRow.scrollIntoViewIfNeeded();
    await expect(lastRow).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
});
