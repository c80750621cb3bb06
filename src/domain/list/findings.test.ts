import { NOW } from '../../../test/factories';
import { buildAssessment } from '../../../test/support/buildAssessment';
import { createI18n } from '../../i18n/createI18n';
import { listFindings } from './findings';

const { t } = createI18n('en');

function getFindings(assessment, options = {}) {
  return listFindings(
    assessment,
    { now: new Date(NOW), canFetch: true, showsEstimate: false, ...options },
    t,
  );
}

function getLabels(assessment, options) {
  return getFindings(assessment, options).map(({ label }) => label);
}

it('does not say "outside" while a hazard is unknown', () => {
  const assessment = buildAssessment({}, { hazardLevels: { tsunami: null } });
  expect(getLabels(assessment)).toEqual(['−10% vs median', 'Hazards partial · 4 of 5']);
});

it('marks the worst hazard as partial while another is unknown', () => {
  const assessment = buildAssessment({}, { hazardLevels: { flood: 2, tsunami: null } });
  expect(getLabels(assessment)).toContain('Flood 0.5–3 m · partial');
});

it('does not colour the low price of a leasehold as positive', () => {
  expect(getFindings(buildAssessment({ landTenure: 'leasehold' }))[0]).toEqual({
    label: '−10% vs median',
    tone: 'neutral',
  });
});

it('reports a higher level near a town point', () => {
  const assessment = buildAssessment({ locationPrecision: 'town' });
  assessment.publicData.hazards.flood.nearby = { worstLevel: 3, isComplete: true };
  expect(getLabels(assessment)).toContain('Higher level nearby');
});

it('shows the difference from the estimate when the list is sorted by it', () => {
  const estimate = { kind: 'available', priceYen: 48_000_000, lowYen: 40_000_000, highYen: 55_000_000 };
  expect(getLabels(buildAssessment({}, { market: { estimate } }), { showsEstimate: true })).toContain(
    '+5% vs estimate',
  );
});

it('says that there are few sales instead of a deviation', () => {
  const assessment = buildAssessment({}, { market: { state: 'insufficient', medianUnitPriceYen: null } });
  expect(getLabels(assessment)).toContain('Few sales');
});
