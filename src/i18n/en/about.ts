export const about = {
  titles: { privacy: 'Privacy', disclaimer: 'Disclaimer', credits: 'Data sources', licences: 'Licences' },
  subtitles: {
    privacy: 'Stored only on this phone',
    disclaimer: 'For reference only',
    credits: 'Land ministry open data',
    licences: 'Font and icons',
  },
  privacy: {
    lead: 'Your notebook is stored only on this phone. There is no account, and the developer collects nothing.',
    ministry: {
      title: 'What the land ministry sees',
      body: 'To fetch sales, zoning and hazards, the app sends www.reinfolib.mlit.go.jp the property’s municipality, the map tiles around it and the API key. Like any site, it also sees your IP address. The street address, price, notes and photos are never sent.',
    },
    listing: {
      title: 'What SUUMO sees',
      body: 'When you fetch a listing or check it again, the app opens that one URL on suumo.jp, which also sees your IP address. This never happens in the background.',
    },
    others: {
      title: 'Nobody else is contacted',
      body: 'There are no ads, analytics or crash reports. Addresses are looked up on the phone. Links that you tap open in your browser, and the link to the official hazard map includes the property’s position.',
    },
    permissions: {
      title: 'Camera, photos and clipboard',
      body: 'The camera and photo library are used only for the photos that you add. The clipboard is read only when you add a property from a URL or tap the button that pastes coordinates.',
    },
    copies: {
      title: 'Exports and deleting',
      body: 'The app’s data is left out of your phone’s cloud backup, so uninstalling erases it. An export holds your notes and photos unencrypted, and goes only where you send it.',
    },
  },
  disclaimer: {
    operator: {
      title: 'Not a government service',
      body: 'Sumikurabe is operated by its developer, who is responsible for it. The government does not operate or endorse it, and its scores and estimates are not the ministry’s.',
    },
    prices: {
      title: 'Prices are not appraisals',
      body: 'Medians and estimates come from past closed sales. They do not know a unit’s floor, view, condition or land tenure, and a difference from them is not a discount that you can negotiate.',
    },
    hazards: {
      title: 'Hazard data has gaps',
      body: 'Results describe one point, which may not be the building itself. Disasters also happen outside mapped zones, and some areas have no published data. Check your municipality’s hazard map.',
    },
    costs: {
      title: 'Costs are estimates',
      body: 'Monthly costs, purchase costs and things to check are not financial, tax or legal advice. Confirm them with your bank, agent or tax office.',
    },
    disclosure: {
      title: 'Confirm before you sign',
      body: 'Public data and imported listings may be out of date or wrong. Nothing here can replace or support the statutory disclosure (重要事項説明).',
    },
  },
  credits: {
    libraryTitle: 'Sales, zoning and hazards',
    apiNotice:
      'The app uses the library’s API. The ministry does not guarantee that the data is current, accurate or complete.',
    libraryLink: 'Real Estate Information Library home page',
    townsTitle: 'Addresses',
    towns:
      'Town positions come from the ministry’s location reference data, processed by Sumikurabe. Municipality names and codes come from Japan Post’s postal code data.',
    listingsTitle: 'Listings',
    listings:
      'Imported details come from the SUUMO page that you choose. Sumikurabe is not affiliated with SUUMO or its operator.',
  },
  licences: {
    font: 'Font, under the SIL Open Font License 1.1',
    icons: 'Icons by Pictogrammers, under the Apache License 2.0',
    show: 'Read the licence',
    hide: 'Hide the licence',
  },
};
