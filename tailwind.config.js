const { kebabCase } = require('es-toolkit');
const { lightColors } = require('./src/theme/colors.ts');
const { FONT_FAMILIES } = require('./src/theme/tokens.ts');

const colorNames = Object.keys(lightColors).map(kebabCase);

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    // Replaced, not extended: the tokens are the only colours and type sizes.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
    },
    fontSize: {
      11: ['11px', '16px'],
      12: ['12px', '18px'],
      14: ['14px', '21px'],
      16: ['16px', '24px'],
      17: ['17px', '25px'],
      20: ['20px', '28px'],
      22: ['22px', '30px'],
      26: ['26px', '36px'],
      30: ['30px', '38px'],
    },
    fontFamily: { 'app-regular': [FONT_FAMILIES.regular], 'app-bold': [FONT_FAMILIES.bold] },
    extend: { borderRadius: { field: '16px', card: '24px', panel: '28px' } },
  },
};
