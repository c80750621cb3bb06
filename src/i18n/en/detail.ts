export const detail = {
  share: 'Share summary',
  more: 'More actions',
  addNote: 'Add note',
  addPhoto: 'Add photo',
  beforeYouDecide: 'Before you decide',
  facts: {
    area: 'Floor area',
    built: 'Built {{builtYear}}',
    floor: 'Floor',
    totalFloors: '{{totalFloors}}-storey',
    station: 'Station',
    walk: '{{walkMinutes}} min walk',
  },
  status: { title: 'Status', change: 'Status: {{status}}. Change' },
  menu: {
    refresh: 'Refresh data',
    openListing: 'Open the listing',
    archive: 'Archive',
    archiveHint: 'Hides it from the list and Compare',
    archived: 'Moved to Archived',
    restore: 'Restore',
  },
  delete: {
    title: 'Delete this property?',
    message: '“{{name}}” and its notes and photos will be removed from this phone. This cannot be undone.',
    confirm: 'Delete property',
    done: 'Property deleted',
  },
  compare: {
    add: 'Add to compare',
    open: 'See in Compare',
    remove: 'Remove from Compare',
    full: 'You can compare up to {{maxCount}} properties. Remove one first.',
  },
  snapshot: {
    fetched: 'Fetched {{date}}',
    updating: 'Updating · from {{date}}',
    outOfDate: 'Out of date: fetched {{date}}',
    notChecked: 'Not checked yet',
    loading: 'Fetching public data…',
    offline: 'This will be fetched when you are back online.',
    keyMissing: 'Public data needs the ministry’s free API key.',
    keyRejected: 'Waiting for an API key that the ministry accepts.',
    error: 'Couldn’t fetch this data',
    errorMessage:
      'The ministry’s service was slow or did not answer properly. Until it does, this is unknown.',
  },
  location: {
    missing: 'Add an address to fetch data',
    unrecognised: 'The address was not recognised. Check the city and town.',
    townNotFound:
      '{{municipalityName}} was recognised, but not the town. Choose the town or paste coordinates.',
    ambiguous: 'The address matches several towns. Choose the right one.',
    add: 'Add address',
    correct: 'Correct the address',
  },
  apiKey: {
    missing: {
      title: 'Get a free key to check prices and hazards',
      message:
        'Closed sales, zoning and hazards come from the land ministry, which issues a free API key by email in about five business days. Everything else works without it.',
      action: 'Set up the key',
    },
    rejected: {
      title: 'The ministry rejected your API key',
      message: 'It may have expired or been withdrawn. Enter a current key to fetch public data again.',
      action: 'Replace the key',
    },
    publisherRejected: {
      title: 'The ministry refused this app’s requests',
      message: 'Your records are unaffected. Try again later, or update the app.',
      action: 'Try again',
    },
  },
};
