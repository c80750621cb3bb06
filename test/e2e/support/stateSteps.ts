const TOAST_DURATION_MS = 3_000;

/** Returns a `scrollTo` for the heading whose string is `titleKey`. */
export function locateHeading(titleKey) {
  return ({ findByRole, t }) => findByRole('heading', t(titleKey));
}

export function waitUntilToastHides({ page }) {
  return page.waitForTimeout(TOAST_DURATION_MS);
}
