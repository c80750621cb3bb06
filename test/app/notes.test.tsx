import { screen } from '@testing-library/react-native';
import { createPropertyStore } from '../../src/services/propertyStore.service';
import { StorageError } from '../../src/utils/errors';
import { buildNote } from '../factories';
import { createFakeKeyValueStorage } from '../fakes/keyValueStorage';
import { enterText, pressButton, renderDetail } from '../support/renderApp';
import { loadRecords } from '../support/storedRecords';

async function loadNoteTexts(services) {
  return (await loadRecords(services)).notes.map(({ text }) => text);
}

async function writeNote(text) {
  await pressButton('Add note');
  await enterText('Note', text);
}

function buildNotes(noteCount) {
  return Array.from({ length: noteCount }, (_, index) =>
    buildNote({
      id: `00000000-0000-4000-8000-0000000000b${index}`,
      text: `Viewing ${index + 1}`,
      createdAt: `2026-08-0${index + 1}T03:00:00.000Z`,
    }),
  );
}

describe('Notes section', () => {
  it('opens the editor from its empty state', async () => {
    await renderDetail();

    await pressButton('Write a note');

    expect(screen.getByRole('heading', { name: 'New note' })).toBeOnTheScreen();
  });

  it('shows the three newest notes', async () => {
    await renderDetail({ notes: buildNotes(4) });

    expect(screen.getAllByText(/^Viewing \d/).map(({ props }) => props.children)).toEqual([
      'Viewing 4',
      'Viewing 3',
      'Viewing 2',
    ]);
  });

  it('shows the older notes on request', async () => {
    await renderDetail({ notes: buildNotes(4) });

    await pressButton('Show all 4 notes');

    expect(screen.getByText('Viewing 1')).toBeOnTheScreen();
  });
});

describe('note editor', () => {
  it('returns to Detail with the saved note and its time', async () => {
    await renderDetail();
    await writeNote('Quiet street');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Quiet street/ })).toHaveTextContent(/Aug 2026, \d\d:\d\d/);
  });

  it('replaces the text of an edited note', async () => {
    const { services } = await renderDetail({ notes: [buildNote()] });
    await pressButton(/Bright living room/);
    await enterText('Note', 'Dark after 3 pm\n');

    await pressButton('Save');

    expect(await loadNoteTexts(services)).toEqual(['Dark after 3 pm']);
  });

  it('cannot save a blank note', async () => {
    await renderDetail();

    await writeNote(' \n　');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('saves a note of exactly 2,000 characters', async () => {
    const { services } = await renderDetail();
    await writeNote('あ'.repeat(2_000));

    await pressButton('Save');

    expect(await loadNoteTexts(services)).toEqual(['あ'.repeat(2_000)]);
  });

  it('keeps a paste above the limit whole', async () => {
    const { user } = await renderDetail();
    await pressButton('Add note');

    await user.paste(screen.getByLabelText('Note'), 'あ'.repeat(2_012));

    expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
    expect(screen.getByText('2,012 / 2,000')).toBeOnTheScreen();
  });

  it('counts the characters above the limit', async () => {
    await renderDetail();
    await writeNote('あ'.repeat(2_012));
    expect(screen.getByText('12 too many')).toBeOnTheScreen();
  });

  it('cannot save a note above the limit', async () => {
    await renderDetail();

    await writeNote('あ'.repeat(2_001));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the draft when the user goes back and then declines to discard it', async () => {
    await renderDetail();
    await writeNote('Quiet street');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Quiet street');
  });

  it('leaves an unchanged note without asking', async () => {
    await renderDetail({ notes: [buildNote()] });
    await pressButton(/Bright living room/);

    await pressButton('Back');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  it('keeps the draft and gives the reason when the disk is full', async () => {
    const storage = createFakeKeyValueStorage();
    await renderDetail({ propertyStore: createPropertyStore(storage) });
    await writeNote('Quiet street');
    storage.beforeOperation = () => Promise.reject(new StorageError('diskFull', 'ENOSPC'));

    await pressButton('Save');

    expect(screen.getByText(/your phone is out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Quiet street');
  });

  it('deletes a changed note after one confirmation', async () => {
    const { services } = await renderDetail({ notes: [buildNote()] });
    await pressButton(/Bright living room/);
    await enterText('Note', 'Changed');

    await pressButton('Delete note');
    await pressButton('Delete');

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
    expect(await loadNoteTexts(services)).toEqual([]);
  });
});
