export const recovery = {
  loaded: 'Your notebook is loaded',
  loadFailed: {
    title: 'Can’t open your notebook',
    message: 'Nothing was changed. If this keeps happening, free up storage and restart your phone.',
    uninstallWarning: 'Don’t uninstall the app: that would erase your notes and photos.',
    stillFailing: 'Your notebook still can’t be opened.',
  },
  renderFailed: {
    title: 'Something went wrong',
    message: 'What you saved is still on this phone. If this keeps happening, export a copy.',
  },
  unreadable: {
    notice_one: '1 saved item couldn’t be read',
    notice_other: '{{count}} saved items couldn’t be read',
    open: 'What you can do',
    title: 'Unreadable items',
    message: 'These stay on your phone unchanged, and you can keep using everything else.',
    kinds: {
      property_one: '1 property',
      property_other: '{{count}} properties',
      note_one: '1 note',
      note_other: '{{count}} notes',
      photo_one: '1 photo',
      photo_other: '{{count}} photos',
      publicData_one: 'Public data for 1 property',
      publicData_other: 'Public data for {{count}} properties',
      settings_one: 'Your settings',
      settings_other: 'Your settings',
    },
    reasons: {
      corrupt: 'Damaged. If you have an earlier export, import it in Settings to restore a copy.',
      newerVersion: 'Saved by a newer version of Sumikurabe. Update the app.',
      readFailed: 'Your phone couldn’t read its storage. Try again, or restart your phone.',
    },
    hide: 'Hide for now',
    stillUnreadable: 'Some items still can’t be read.',
  },
};
