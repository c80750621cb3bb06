import { fireEvent, screen } from '@testing-library/react-native';
import { StorageError } from '../../src/utils/errors';
import { buildPhoto } from '../factories';
import { enterText, pressButton, renderDetail } from '../support/renderApp';
import { loadRecords } from '../support/storedRecords';

const IMAGES = [1, 2].map((index) => ({ uri: `file:///tmp/${index}.jpg`, width: 1600, height: 1200 }));

function buildPhotos(photoCount) {
  return Array.from({ length: photoCount }, (_, index) =>
    buildPhoto({
      id: `00000000-0000-4000-8000-0000000000c${index}`,
      caption: `Room ${index + 1}`,
      createdAt: `2026-08-0${index + 1}T03:00:00.000Z`,
    }),
  );
}

async function renderAddSheet({
  camera = { kind: 'cancelled' },
  library = { kind: 'picked', images: IMAGES },
} = {}) {
  const { services } = await renderDetail();
  services.imagePicker.takePhoto.mockResolvedValue(camera);
  services.imagePicker.pickFromLibrary.mockResolvedValue(library);
  await pressButton('Add photo');
  return services;
}

async function renderViewer(photoCount, photoNumber) {
  const { services } = await renderDetail({ photos: buildPhotos(photoCount) });
  await pressButton(`Photo ${photoNumber}: Room ${photoNumber}`);
  return services;
}

async function loadCaptions(services) {
  return (await loadRecords(services)).photos.map(({ caption }) => caption);
}

async function enterCaption(text) {
  await pressButton(/^Edit caption/);
  await enterText('Caption', text);
}

async function deleteCurrentPhoto() {
  await pressButton('Delete photo');
  await pressButton('Delete');
}

function getImages() {
  return screen.getAllByTestId('photo-image', { includeHiddenElements: true });
}

describe('adding photos', () => {
  it('acceptance check 12: a denied camera shows the explanation and a Settings link, and the library still works', async () => {
    const services = await renderAddSheet({ camera: { kind: 'permissionDenied' } });

    await pressButton(/Take photo/);
    expect(screen.getByText(/allow the camera in your phone’s Settings/)).toBeOnTheScreen();
    await pressButton('Open Settings');
    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
    await pressButton(/Choose from library/);

    expect(screen.getAllByRole('button', { name: /^Photo \d$/ })).toHaveLength(2);
    expect(services.photoFiles.files.size).toBe(2);
  });

  it('adds the photo from the camera as the cover', async () => {
    await renderAddSheet({ camera: { kind: 'picked', images: [IMAGES[0]] } });

    await pressButton(/Take photo/);

    expect(screen.getByText('Cover')).toBeOnTheScreen();
  });

  it('adds nothing when the picker is cancelled', async () => {
    await renderAddSheet();

    await pressButton(/Take photo/);

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  it('explains a missing camera without a Settings link', async () => {
    await renderAddSheet({ camera: { kind: 'cameraUnavailable' } });

    await pressButton(/Take photo/);

    expect(screen.getByText('No camera available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
  });

  it.each([
    [{ kind: 'diskFull' }, /your phone is out of storage/],
    [{ kind: 'failed' }, /Couldn’t read that photo/],
    [{ kind: 'picked', images: IMAGES, skippedCount: 1 }, /Added 2 of 3 photos/],
  ])('reports the picker result %j', async (library, expectedMessage) => {
    await renderAddSheet({ library });

    await pressButton(/Choose from library/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('reports a disk that is full while saving', async () => {
    const { photoFiles } = await renderAddSheet();
    photoFiles.beforeOperation = ({ name }) => {
      if (name === 'moveFile') throw new StorageError('diskFull', 'ENOSPC');
    };

    await pressButton(/Choose from library/);

    expect(screen.getByText(/your phone is out of storage/)).toBeOnTheScreen();
  });

  it('launches no second picker while one is open', async () => {
    const { imagePicker } = await renderAddSheet({ library: new Promise(() => {}) });
    await pressButton(/Choose from library/);

    await pressButton(/Take photo/);

    expect(imagePicker.takePhoto).not.toHaveBeenCalled();
  });
});

describe('photo grid', () => {
  it('shows the photos that do not fit on Detail', async () => {
    await renderDetail({ photos: buildPhotos(7) });
    expect(screen.queryByRole('button', { name: 'Photo 7: Room 7' })).toBeNull();

    await pressButton('See all 7');

    expect(screen.getByRole('button', { name: 'Photo 7: Room 7' })).toBeOnTheScreen();
  });

  it('marks a photo whose file is missing', async () => {
    await renderDetail({ photos: buildPhotos(2) });

    fireEvent(getImages().at(-1), 'error');

    expect(screen.getAllByText('File missing')).toHaveLength(1);
  });
});

describe('photo viewer', () => {
  it('opens at the tapped photo', async () => {
    await renderViewer(3, 2);

    expect(screen.getByRole('heading', { name: '2 of 3' })).toBeOnTheScreen();
  });

  it('moves to the next photo', async () => {
    await renderViewer(3, 2);

    await pressButton('Next photo');

    expect(screen.getByText('Room 3')).toBeOnTheScreen();
  });

  it('explains a missing file', async () => {
    await renderViewer(1, 1);

    fireEvent(getImages().at(-1), 'error');

    expect(screen.getByText('This photo’s file is missing')).toBeOnTheScreen();
  });

  it.each([
    [' Kitchen ', 'Kitchen'],
    [' ', null],
  ])('stores the caption %j as %j', async (text, expected) => {
    const services = await renderViewer(2, 2);
    await enterCaption(text);

    await pressButton('Save');

    expect(await loadCaptions(services)).toEqual(['Room 1', expected]);
  });

  it('cannot save a caption above 200 characters', async () => {
    await renderViewer(1, 1);

    await enterCaption('あ'.repeat(201));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before closing with an unsaved caption', async () => {
    await renderViewer(1, 1);
    await enterCaption('Kitchen');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it("removes the deleted photo's record and file", async () => {
    const services = await renderViewer(2, 1);

    await deleteCurrentPhoto();

    expect(await loadCaptions(services)).toEqual(['Room 2']);
    expect([...services.photoFiles.files.keys()]).toEqual(['00000000-0000-4000-8000-0000000000c1.jpg']);
  });

  it.each([
    [2, 'Room 3'],
    [3, 'Room 2'],
  ])('after deleting photo %i of 3 shows %s', async (photoNumber, expectedCaption) => {
    await renderViewer(3, photoNumber);

    await deleteCurrentPhoto();

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  it('returns to Detail after deleting the only photo', async () => {
    await renderViewer(1, 1);

    await deleteCurrentPhoto();

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });
});
