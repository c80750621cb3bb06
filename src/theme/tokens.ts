export const FONT_FAMILIES = { regular: 'NotoSansJP-Regular', bold: 'NotoSansJP-Bold' };

/** The largest system text scale that the layouts follow. */
export const MAX_FONT_SCALE = 1.5;

export const PAGE_PADDING = 20;

/** Styles rather than classes: NativeWind remounts a view whose shadow class changes. */
export const SHADOWS = {
  card: { boxShadow: '0 6px 16px rgba(18, 42, 71, 0.06)' },
  bar: { boxShadow: '0 -4px 16px rgba(18, 42, 71, 0.08)' },
  floating: { boxShadow: '0 6px 16px rgba(4, 12, 24, 0.24)' },
};

/** Below this width a layout drops its optional parts. */
export const NARROW_SCREEN_WIDTH = 360;
