export const location = {
  addressPlaceholder: 'e.g. 東京都江東区豊洲2-1-9',
  addressHint: 'In Japanese. Needed for market prices, zoning and hazards.',
  // The distances are the 95th percentile between a real address and the point used.
  precision: {
    userCoordinates: 'Hazards and zoning are checked at your coordinates.',
    listingPin: 'Hazards and zoning are checked at the listing’s map pin.',
    town: 'Hazards and zoning are checked at the town’s centre, usually within 400 m of the building.',
    townWithoutChome:
      'Add the block number (丁目). Without it, hazards may be checked 800 m or more from the building.',
  },
  issues: {
    unrecognised: 'Address not recognised yet',
    townNotFound: '{{municipality}} (no town yet)',
    ambiguous: 'Several places match',
  },
  advice: {
    unrecognised: 'Write it in Japanese, starting with the prefecture or city. You can still save.',
    townNotFound: 'Enough for market prices. Hazards and zoning need the town or coordinates.',
    ambiguous: 'Add the prefecture, ward or town.',
    chooseCandidate: 'Hazards and zoning are checked once you choose one.',
    municipalityMissing: 'Market prices also need the city or ward.',
    pinDiscarded: 'The listing’s map pin is far from this address, so it is not used.',
  },
  towns: {
    choose: 'Choose the town',
    change: 'Change the town',
    nearby: '{{areaName}}, near {{town}}',
    notListed: 'Not listed? Correct the address or paste the building’s coordinates.',
  },
  coordinates: {
    label: 'Coordinates (optional)',
    placeholder: 'Latitude, longitude',
    hint: 'For an exact hazard check, press and hold the building in a map app and copy its coordinates or full link.',
    hintWhenFilled: 'Changing the address clears these coordinates.',
    paste: 'Paste coordinates',
    clear: 'Clear coordinates',
    issues: {
      unreadable: 'Enter the latitude and longitude, such as 35.6563, 139.7941',
      shortLink: 'A short link has no coordinates in it. In the map app, copy the two numbers instead.',
      linkWithoutPoint: 'This link has no coordinates in it. In the map app, copy the two numbers instead.',
      swapped: 'The two numbers look swapped. Put the latitude, the smaller one, first.',
      outsideJapan: 'This point is outside Japan.',
      addressMissing: 'Enter the address first.',
      tooFar: 'This point is {{distanceKm}} km from {{areaName}}. Check the coordinates and the address.',
    },
  },
};
