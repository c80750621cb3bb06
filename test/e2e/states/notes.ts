import { locateHeading, waitUntilToastHides } from '../support/stateSteps';

async function openNewNote({ openDetail, pressButton, t }) {
  await openDetail();
  await pressButton(t('notes.new'));
}

async function writeNote(preview, text) {
  await openNewNote(preview);
  await preview.fillField(preview.t('notes.label'), text);
}

async function openSavedNote({ openDetail, pressButton }) {
  await openDetail();
  await pressButton(/大規模修繕/);
}

const scrollTo = locateHeading('notes.title');

export const states = [
  {
    name: 'section-empty',
    scenario: 'populated',
    steps: ({ openDetail }) => openDetail('リバーコート西葛西'),
    scrollTo,
  },
  {
    name: 'section-long',
    scenario: 'populated',
    steps: async (preview) => {
      const { openDetail, pressButton, fillField, t } = preview;
      await openDetail();
      for (const text of ['日当たり良好。'.repeat(285), 'Ask about the pet rules.\nAsk about parking.']) {
        await pressButton(t('notes.new'));
        await fillField(t('notes.label'), text);
        await pressButton(t('common.save'));
      }
      await waitUntilToastHides(preview);
    },
    scrollTo,
  },
  { name: 'new', scenario: 'populated', steps: openNewNote },
  { name: 'edit', scenario: 'populated', steps: openSavedNote },
  {
    name: 'too-long',
    scenario: 'populated',
    steps: (preview) => writeNote(preview, '日当たり良好。'.repeat(290)),
  },
  {
    name: 'discard',
    scenario: 'populated',
    steps: async (preview) => {
      await writeNote(preview, '日当たり良好。');
      await preview.pressButton(preview.t('common.back'));
    },
  },
  {
    name: 'delete',
    scenario: 'populated',
    steps: async (preview) => {
      await openSavedNote(preview);
      await preview.pressButton(preview.t('notes.delete.open'));
    },
  },
];
