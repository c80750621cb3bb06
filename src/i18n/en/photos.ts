export const photos = {
  title: 'Photos',
  add: 'Add photos',
  seeAll: 'See all {{total}}',
  cover: 'Cover',
  position: '{{number}} of {{total}}',
  label: 'Photo {{number}}',
  labelWithCaption: 'Photo {{number}}: {{caption}}',
  empty: {
    title: 'No photos yet',
    message: 'Keep the pictures from your viewing here. The first one becomes the cover.',
  },
  camera: { title: 'Take photo', subtitle: 'Saved in this app only' },
  library: { title: 'Choose from library', subtitle: 'Up to {{maxCount}} at a time' },
  permissionDenied: {
    message: 'Camera access is off',
    detail:
      'To take photos, allow the camera in your phone’s Settings. You can still choose from your library.',
  },
  cameraUnavailable: {
    message: 'No camera available',
    detail: 'This device has no camera that the app can use. You can still choose from your library.',
  },
  openSettings: 'Open Settings',
  failed: 'Couldn’t read that photo. Try again, or choose another.',
  added_one: 'Photo added',
  added_other: '{{count}} photos added',
  partlyAdded: 'Added {{addedCount}} of {{total}} photos. The rest couldn’t be read.',
  missing: {
    short: 'File missing',
    title: 'This photo’s file is missing',
    message: 'Import an earlier export in Settings to bring it back, or delete the photo.',
  },
  addedAt: 'Added {{time}}',
  previous: 'Previous photo',
  next: 'Next photo',
  caption: {
    label: 'Caption',
    add: 'Add a caption',
    edit: 'Edit caption: {{caption}}',
    placeholder: 'Living room, facing south',
  },
  deleted: 'Photo deleted',
  delete: {
    open: 'Delete photo',
    title: 'Delete this photo?',
    message: 'This can’t be undone. Your phone’s photo library is not affected.',
  },
};
