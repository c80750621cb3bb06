import { chunk, clamp, meanBy, sumBy } from 'es-toolkit';
import { CholeskyDecomposition, Matrix, WrapperMatrix1D } from 'ml-matrix';
import { mapInSteps, type Steps } from '../../utils/timeSlices';
import { type Grouping, GROUPINGS } from './peerGroups';
import { calculateTermValues, TERM_PENALTIES } from './priceTerms';
import { type SoldUnit, type Unit, UNITS_PER_STEP } from './unit';

const FIT_ROUND_COUNT = 6;
/** Huber threshold: a sale further than about 15% from the model pulls it no harder than one at 15%. */
const MAX_RESIDUAL = 0.15;

interface Observation {
  unit: SoldUnit;
  /** The part of the log unit price that the model does not explain yet. */
  residual: number;
}

interface PeerGroup {
  members: Observation[];
  premium: number;
}

interface GroupTable {
  grouping: Grouping;
  groups: Map<string, PeerGroup>;
}

/** log unit price = `baseLevel` + the curve (term values × `coefficients`) + the premium of each peer group. */
export interface PriceModel {
  referenceQuarterIndex: number;
  baseLevel: number;
  coefficients: Matrix;
  groupTables: GroupTable[];
}

interface Prediction {
  logUnitPrice: number;
  /** The expected error relative to a unit with many peers, for which it approaches 1. */
  errorScale: number;
}

/** Backfitting: the curve and the premiums take turns to absorb the residuals that the others leave. */
export function* fitPriceModel(units: SoldUnit[]): Steps<PriceModel> {
  const referenceQuarterIndex = meanBy(units, (unit) => unit.quarterIndex);
  const baseLevel = meanBy(units, (unit) => unit.logUnitPrice);
  const observations = units.map((unit) => ({ unit, residual: unit.logUnitPrice - baseLevel }));
  const groupTables = yield* mapInSteps(GROUPINGS, (grouping, index) =>
    createGroupTable(grouping, index, observations),
  );
  const curve = yield* createCurve(units, referenceQuarterIndex);

  // The curve starts without the Huber threshold, because at first most sales are far from it.
  yield* updateCurve(curve, observations, Infinity);
  for (let round = 0; round < FIT_ROUND_COUNT; round++) {
    yield* mapInSteps(groupTables, updatePremiums);
    yield* updateCurve(curve, observations, MAX_RESIDUAL);
  }
  return { referenceQuarterIndex, baseLevel, coefficients: curve.coefficients, groupTables };
}

export function predictPrice(model: PriceModel, unit: Unit): Prediction {
  const termValues = calculateTermValues(unit, model.referenceQuarterIndex);
  let logUnitPrice =
    model.baseLevel + sumBy(termValues, (value, index) => value * model.coefficients.get(index, 0));
  let errorVariance = 1;
  model.groupTables.forEach(({ grouping, groups }, groupingIndex) => {
    const key = unit.groupKeys[groupingIndex];
    const group = key === undefined ? undefined : groups.get(key);
    logUnitPrice += group?.premium ?? 0;
    errorVariance += 1 / ((group?.members.length ?? 0) + grouping.priorSaleCount);
  });
  return { logUnitPrice, errorScale: Math.sqrt(errorVariance) };
}

interface Curve {
  /** One row per term, one column per sale: ml-matrix allocates an array per row. */
  termValues: Matrix;
  /** The ridge regression's normal equations, factorised once for all rounds. */
  solver: CholeskyDecomposition;
  coefficients: Matrix;
}

function* createCurve(units: SoldUnit[], referenceQuarterIndex: number): Steps<Curve> {
  const termValues = new Matrix(TERM_PENALTIES.length, units.length);
  const normalMatrix = Matrix.diag(TERM_PENALTIES);
  yield* mapInSteps(chunk(units, UNITS_PER_STEP), (blockUnits, blockIndex) => {
    const block = new Matrix(TERM_PENALTIES.length, blockUnits.length);
    blockUnits.forEach((unit, index) =>
      block.setColumn(index, calculateTermValues(unit, referenceQuarterIndex)),
    );
    termValues.setSubMatrix(block, 0, blockIndex * UNITS_PER_STEP);
    normalMatrix.add(block.mmulByTranspose());
  });
  return {
    termValues,
    solver: new CholeskyDecomposition(normalMatrix),
    coefficients: Matrix.zeros(TERM_PENALTIES.length, 1),
  };
}

/** One ridge regression on the clamped residuals, whose result moves from the residuals into the curve. */
function* updateCurve(curve: Curve, observations: Observation[], maxResidual: number): Steps<void> {
  const residuals = observations.map(({ residual }) => clamp(residual, -maxResidual, maxResidual));
  const penalties = curve.coefficients.clone().mulColumnVector(TERM_PENALTIES);
  const gradient = curve.termValues
    .mmul(new WrapperMatrix1D(residuals, { rows: residuals.length }))
    .sub(penalties);
  const step = curve.solver.solve(gradient);
  curve.coefficients.add(step);
  yield;

  const priceChanges = step.transposeMultiply(curve.termValues);
  observations.forEach((observation, index) => {
    observation.residual -= priceChanges.get(0, index);
  });
  yield;
}

function createGroupTable(
  grouping: Grouping,
  groupingIndex: number,
  observations: Observation[],
): GroupTable {
  const groups = new Map<string, PeerGroup>();
  for (const observation of observations) {
    const key = observation.unit.groupKeys[groupingIndex];
    if (key === undefined) continue;
    const group = groups.get(key);
    if (group) group.members.push(observation);
    else groups.set(key, { members: [observation], premium: 0 });
  }
  return { grouping, groups };
}

/** Moves each group's mean clamped residual into its premium, shrunk towards 0 by `priorSaleCount`. */
function updatePremiums({ grouping, groups }: GroupTable): void {
  groups.forEach((group) => {
    let residualSum = -group.premium * grouping.priorSaleCount;
    for (const member of group.members) residualSum += clamp(member.residual, -MAX_RESIDUAL, MAX_RESIDUAL);
    const step = residualSum / (group.members.length + grouping.priorSaleCount);
    group.premium += step;
    for (const member of group.members) member.residual -= step;
  });
}
