export const notes = {
  title: 'Notes',
  new: 'New note',
  editTitle: 'Edit note',
  empty: {
    title: 'No notes yet',
    message: 'Keep what you noticed at the viewing and what the agent told you.',
    action: 'Write a note',
  },
  showAll: 'Show all {{total}} notes',
  showFewer: 'Show fewer',
  edited: 'Edited {{time}}',
  written: 'Written {{time}}',
  writtenAndEdited: '{{time}} · edited',
  label: 'Note',
  placeholder: 'Light, noise, the neighbours, questions to ask…',
  saved: 'Note saved',
  deleted: 'Note deleted',
  delete: {
    open: 'Delete note',
    title: 'Delete this note?',
    message: 'This can’t be undone.',
  },
  counter: {
    excess: '{{excess}} too many',
    error: 'Shorten this to {{maxLength}} characters to save it.',
  },
};
