import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { percentile } from 'es-toolkit';
import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { FONT_FAMILIES } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const HEIGHT = 208;
const MARGIN = { top: 12, right: 8, bottom: 24, left: 56 };
const TICK_COUNT = 4;
const TICK_FONT_SIZE = 11;
/** Sales beyond this percentile at either end are drawn on the edge, so that they do not flatten the rest. */
const OUTLIER_PERCENTILE = 0.5;
/** Sales of one year are spread sideways by these fractions of a year, so that fewer of them overlap. */
const YEAR_OFFSETS = [0, -0.15, 0.15, -0.3, 0.3];
/** Dots are snapped to a grid of this pitch, which bounds the path's size for any number of sales. */
const GRID_PITCH = 2;
const MAX_SPARSE_POINT_COUNT = 150;
const DOT_SIZES = { sparse: 7, dense: 3.5 };
const PRICE_PADDING_RATIO = 0.05;

export interface ScatterPoint {
  builtYear: number;
  unitPriceYen: number;
}

interface SalesScatterProps {
  points: ScatterPoint[];
  highlightedPoints: ScatterPoint[];
  subject: ScatterPoint;
  medianUnitPriceYen: number | null;
  formatTick: (unitPriceYen: number) => string;
  label: string;
}

interface Scales {
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
}

function createScales(points: ScatterPoint[], subject: ScatterPoint, width: number): Scales {
  const years = [...new Set([subject, ...points].map((point) => point.builtYear))];
  const prices = points.map((point) => point.unitPriceYen);
  const lowYen = Math.min(percentile(prices, OUTLIER_PERCENTILE), subject.unitPriceYen);
  const highYen = Math.max(percentile(prices, 100 - OUTLIER_PERCENTILE), subject.unitPriceYen);
  return {
    scaleX: scaleLinear(
      [Math.min(...years) - 1, Math.max(...years) + 1],
      [MARGIN.left, width - MARGIN.right],
    ),
    scaleY: scaleLinear(
      [lowYen * (1 - PRICE_PADDING_RATIO), highYen * (1 + PRICE_PADDING_RATIO)],
      [HEIGHT - MARGIN.bottom, MARGIN.top],
    )
      .nice(TICK_COUNT * 2)
      .clamp(true),
  };
}

/** One path of round line caps: thousands of `Circle`s would each be a native view. */
function createDotPath(points: ScatterPoint[], { scaleX, scaleY }: Scales): string {
  const snapToGrid = (coordinate: number): number => Math.round(coordinate / GRID_PITCH) * GRID_PITCH;
  const dots = points.map(({ builtYear, unitPriceYen }, index) => {
    const x = scaleX(builtYear + (YEAR_OFFSETS[index % YEAR_OFFSETS.length] ?? 0));
    return `M${snapToGrid(x)} ${snapToGrid(scaleY(unitPriceYen))}h0.1`;
  });
  return [...new Set(dots)].join('');
}

function Axes({ scaleX, scaleY, formatTick }: Scales & Pick<SalesScatterProps, 'formatTick'>): ReactElement {
  const colors = useColors();
  const [left, right] = scaleX.range();
  const textProps = { fill: colors.muted, fontFamily: FONT_FAMILIES.regular, fontSize: TICK_FONT_SIZE };
  return (
    <>
      {scaleY.ticks(TICK_COUNT).map((yen) => (
        <Fragment key={yen}>
          <Line x1={left} x2={right} y1={scaleY(yen)} y2={scaleY(yen)} stroke={colors.border} />
          <SvgText {...textProps} x={MARGIN.left - 6} y={scaleY(yen) + 4} textAnchor="end">
            {yen === 0 ? 0 : formatTick(yen)}
          </SvgText>
        </Fragment>
      ))}
      {scaleX
        .ticks(TICK_COUNT)
        .filter((year) => Number.isInteger(year) && !scaleX.domain().includes(year))
        .map((year) => (
          <SvgText {...textProps} key={year} x={scaleX(year)} y={HEIGHT - 4} textAnchor="middle">
            {year}
          </SvgText>
        ))}
    </>
  );
}

function Plot({ width, ...props }: SalesScatterProps & { width: number }): ReactElement {
  const { points, highlightedPoints, subject, medianUnitPriceYen, formatTick } = props;
  const colors = useColors();
  const scales = createScales([...points, ...highlightedPoints], subject, width);
  const { scaleX, scaleY } = scales;
  const dotSize = points.length > MAX_SPARSE_POINT_COUNT ? DOT_SIZES.dense : DOT_SIZES.sparse;
  return (
    <Svg width={width} height={HEIGHT}>
      <Axes {...scales} formatTick={formatTick} />
      <Path
        d={createDotPath(points, scales)}
        stroke={colors.chartDot}
        strokeWidth={dotSize}
        strokeLinecap="round"
      />
      {medianUnitPriceYen !== null && (
        <Path
          d={`M${MARGIN.left} ${scaleY(medianUnitPriceYen)}H${width - MARGIN.right}`}
          stroke={colors.heading}
          strokeWidth={1.5}
          strokeDasharray={[5, 4]}
        />
      )}
      <Path
        d={createDotPath(highlightedPoints, scales)}
        stroke={colors.heading}
        strokeWidth={dotSize + 2}
        strokeLinecap="round"
      />
      <Circle
        cx={scaleX(subject.builtYear)}
        cy={scaleY(subject.unitPriceYen)}
        r={7.5}
        fill={colors.card}
        stroke={colors.accent}
        strokeWidth={4}
      />
    </Svg>
  );
}

/** Unit price by year built. Needs at least one sale. */
export const SalesScatter = memo(function SalesScatter(props: SalesScatterProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  return (
    <View accessible role="img" aria-label={props.label} onLayout={onLayout} style={{ height: HEIGHT }}>
      {width > 0 && <Plot {...props} width={width} />}
    </View>
  );
});
