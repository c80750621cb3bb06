import { test as baseTest, expect } from '@playwright/test';
import { createI18n } from '../../../src/i18n/createI18n';

/** The driver of one preview page. Its `t` is in the browser's language. */
function createPreview(page, language) {
  const { t } = createI18n(language);
  // A screen below the top of the stack stays in the document.
  const findByRole = (role, name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  const findText = (text) => page.getByText(text).filter({ visible: true }).last();

  return {
    page,
    t,
    findByRole,
    findText,
    async openScenario(scenario = '') {
      await page.goto(`/?scenario=${scenario}`);
      await page.locator('#root').getByRole('heading').first().waitFor({ timeout: 150_000 });
      await page.evaluate(() => document.fonts.ready);
    },
    pressButton: (name) => findByRole('button', name).click(),
    chooseOption: (name) => findByRole('radio', name).click(),
    fillField: (label, text) => findByRole('textbox', label).fill(text),
    openTab: (routeName) => findByRole('tab', t(`common.tabs.${routeName}`)).click(),
    openDetail: (propertyName = 'パークサイド木場') => findByRole('button', new RegExp(propertyName)).click(),
  };
}

/** Adds the `preview` fixture, and fails a test whose page logs an error that `expectedError` does not match. */
export const test = baseTest.extend({
  expectedError: [null, { option: true }],
  preview: async ({ page, locale, expectedError }, runTest) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await runTest(createPreview(page, locale.startsWith('ja') ? 'ja' : 'en'));
    expect(errors.filter((text) => expectedError === null || !text.includes(expectedError))).toEqual([]);
  },
});

export { expect };
