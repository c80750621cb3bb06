import { range } from 'es-toolkit';
import { resolveLocation } from '../../src/domain/address/resolveLocation';
import { createStores } from '../../src/stores/createStores';
import { FACT_FIELDS } from '../../src/types/property.types';
import type { Services } from '../../src/types/services.types';
import type { Stores } from '../../src/types/stores.types';
import { createId } from '../../src/utils/createId';
import { drawSamplePhoto } from '../standIns/imagePicker';
import { getSamplePropertyId, SAMPLE_NOTEBOOKS, type SampleProperty } from './sampleProperties';

const LONG_NOTE =
  '南東の角部屋で、午前中はリビングの奥まで日が入る。窓を閉めると幹線道路の音はほとんど気にならない。'.repeat(
    12,
  );

async function addViewingRecords({ actions, notebook }: Stores, hasLongNote: boolean): Promise<void> {
  const firstId = getSamplePropertyId(0);
  const secondId = getSamplePropertyId(1);

  await actions.saveNote(firstId, createId(), '管理人さんの話では、2年後に2回目の大規模修繕を予定。');
  await actions.saveNote(
    firstId,
    createId(),
    hasLongNote ? LONG_NOTE : '午後でもリビングが明るい。給湯器は交換が必要そう。',
  );
  await actions.updateProperty(firstId, { rating: 4 });
  await actions.setChecklistMark(firstId, 'daylight', 'good');
  await actions.setChecklistMark(firstId, 'view', 'good');
  await actions.setChecklistMark(firstId, 'plumbing', 'concern');

  await actions.addPhotos(secondId, await Promise.all(range(5).map(drawSamplePhoto)));
  const [coverPhoto] = notebook.getState().photos[secondId] ?? [];
  if (coverPhoto) await actions.setPhotoCaption(coverPhoto, 'リビング（南向き）');
}

/** Fills an empty store through the app's own actions, and waits for its public data. */
export async function seedNotebook(
  services: Services,
  notebookName: keyof typeof SAMPLE_NOTEBOOKS,
): Promise<void> {
  const samples: SampleProperty[] = SAMPLE_NOTEBOOKS[notebookName];
  const stores = createStores(services);
  const { actions } = stores;
  const stopStores = stores.start();
  await actions.loadNotebook();

  for (const [index, { listingPin, earlierPriceYen, ...sample }] of [...samples.entries()].reverse()) {
    const location = resolveLocation(services.geocoder, {
      address: sample.address,
      listingPin,
      userCoordinates: null,
      listingMunicipalityCode: null,
      selectedTown: null,
    });
    const propertyId = getSamplePropertyId(index);
    const autoFields =
      sample.listingUrl === null ? [] : FACT_FIELDS.filter((field) => sample[field] !== null);
    const askingPriceYen = earlierPriceYen ?? sample.askingPriceYen;
    await actions.createProperty(propertyId, { ...sample, ...location, askingPriceYen, autoFields });
    if (earlierPriceYen) await actions.updateProperty(propertyId, { askingPriceYen: sample.askingPriceYen });
  }
  await addViewingRecords(stores, notebookName === 'edgeCases');
  for (const index of range(notebookName === 'typical' ? 3 : 4)) {
    await actions.toggleCompare(getSamplePropertyId(index));
  }

  await actions.retryFetches();
  stopStores();
}
