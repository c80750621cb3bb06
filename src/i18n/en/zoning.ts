export const zoning = {
  title: 'Zoning',
  groups: { residential: 'Residential', commercial: 'Commercial', industrial: 'Industrial' },
  buildingCoverage: 'Building coverage',
  floorAreaRatio: 'Floor-area ratio',
  none: 'No zoning district found',
  noneMessage:
    'The land is unzoned, or the municipality has not supplied its map. Ask the agent what may be built nearby.',
  districts: {
    lowRise1: {
      name: 'Category 1 low-rise residential',
      meaning: 'Homes and schools may be built next door, normally no taller than 10 or 12 m.',
    },
    lowRise2: {
      name: 'Category 2 low-rise residential',
      meaning: 'Homes and small shops may be built next door, normally no taller than 10 or 12 m.',
    },
    midRise1: {
      name: 'Category 1 mid- and high-rise residential',
      meaning: 'Apartment blocks, hospitals and shops of up to 500 m² may be built next door.',
    },
    midRise2: {
      name: 'Category 2 mid- and high-rise residential',
      meaning: 'Apartment blocks, and shops and offices of up to 1,500 m², may be built next door.',
    },
    residential1: {
      name: 'Category 1 residential',
      meaning: 'Apartment blocks, and shops, offices and hotels of up to 3,000 m², may be built next door.',
    },
    residential2: {
      name: 'Category 2 residential',
      meaning: 'Large shops, offices, hotels, and karaoke and pachinko parlours may be built next door.',
    },
    quasiResidential: {
      name: 'Quasi-residential',
      meaning: 'Roadside businesses such as large shops, garages and warehouses may be built next door.',
    },
    ruralResidential: {
      name: 'Rural residential',
      meaning: 'Low-rise homes, farm shops and farm buildings may be built next door.',
    },
    neighbourhoodCommercial: {
      name: 'Neighbourhood commercial',
      meaning: 'Shops, restaurants, small factories and tall buildings may be built next door.',
    },
    commercial: {
      name: 'Commercial',
      meaning: 'Towers and nightlife may be built next door, and no shadow rule protects your daylight.',
    },
    quasiIndustrial: {
      name: 'Quasi-industrial',
      meaning: 'Warehouses, large shops and all but the most hazardous factories may be built next door.',
    },
    industrial: {
      name: 'Industrial',
      meaning: 'Any kind of factory may be built next door, and no shadow rule protects your daylight.',
    },
    exclusiveIndustrial: {
      name: 'Exclusively industrial',
      meaning: 'Any factory may be built here but no homes, so check that the position is right.',
    },
  },
};
