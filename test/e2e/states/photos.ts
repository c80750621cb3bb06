import { locateHeading, waitUntilToastHides } from '../support/stateSteps';

const LONG_CAPTION = '南東の角部屋で、午前中はリビングの奥まで日が入る。'.repeat(8);

function openProperty({ openDetail }) {
  return openDetail('グリーンヒル千歳烏山');
}

async function openAddSheet(preview) {
  await openProperty(preview);
  await preview.pressButton(preview.t('detail.addPhoto'));
}

async function takePhoto(preview) {
  await openAddSheet(preview);
  await preview.pressButton(new RegExp(preview.t('photos.camera.title')));
}

async function openGrid(preview) {
  await openProperty(preview);
  await preview.pressButton(preview.t('photos.seeAll', { total: 5 }));
}

async function openViewer(preview) {
  await openProperty(preview);
  await preview.pressButton(preview.t('photos.label', { number: 2 }));
}

async function typeCaption(preview, caption) {
  await openViewer(preview);
  await preview.pressButton(preview.t('photos.caption.add'));
  await preview.fillField(preview.t('photos.caption.label'), caption);
}

const scrollTo = locateHeading('photos.title');

export const states = [
  { name: 'section', scenario: 'populated', steps: openProperty, scrollTo },
  { name: 'section-missing', scenario: 'populated,missing-photos', steps: openProperty, scrollTo },
  { name: 'add-sheet', scenario: 'populated', steps: openAddSheet },
  { name: 'camera-denied', scenario: 'populated,camera-denied', steps: takePhoto },
  { name: 'no-camera', scenario: 'populated,no-camera', steps: takePhoto },
  { name: 'disk-full', scenario: 'populated,disk-full', steps: takePhoto },
  { name: 'grid', scenario: 'populated', steps: openGrid },
  {
    name: 'grid-empty',
    scenario: 'populated',
    steps: async (preview) => {
      const { pressButton, findText, t } = preview;
      await openGrid(preview);
      await pressButton(t('photos.label', { number: 5 }));
      for (let total = 5; total > 0; total--) {
        await findText(t('photos.position', { number: total, total })).waitFor();
        await pressButton(t('photos.delete.open'));
        await pressButton(t('common.delete'));
      }
      await waitUntilToastHides(preview);
    },
  },
  { name: 'viewer', scenario: 'populated', steps: openViewer },
  { name: 'viewer-missing', scenario: 'populated,missing-photos', steps: openViewer },
  { name: 'caption-editor', scenario: 'populated', steps: (preview) => typeCaption(preview, 'キッチン') },
  {
    name: 'caption-too-long',
    scenario: 'populated',
    steps: (preview) => typeCaption(preview, `${LONG_CAPTION}眺望も良い。`),
  },
  {
    name: 'caption-longest',
    scenario: 'populated',
    steps: async (preview) => {
      await typeCaption(preview, LONG_CAPTION);
      await preview.pressButton(preview.t('common.save'));
    },
  },
  {
    name: 'delete',
    scenario: 'populated',
    steps: async (preview) => {
      await openViewer(preview);
      await preview.pressButton(preview.t('photos.delete.open'));
    },
  },
];
