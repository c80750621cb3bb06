import { clamp, range } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/useColors';
import { Gradient } from './Gradient';

const DEFAULT_FLOOR_COUNT = 9;
/** A taller building is drawn to scale on this many rows. */
const MAX_ROW_COUNT = 30;
const MAX_ROW_HEIGHT = 9.5;
const MAX_BUILDING_HEIGHT = 78;
const GROUND_Y = 100;
const WINDOW_XS = [33, 42, 51, 60];
const WINDOW_WIDTH = 7;
const SKYLINE_PATH =
  'M-96 76h22v50h-22zM-68 60h17v66h-17zM-47 72h18v54h-18zM-24 52h17v74h-17zM-3 66h14v60H-3zM11 54h14v72H11z' +
  'M76 61h15v65H76zM91 73h16v53H91zM112 56h17v70h-17zM133 76h20v50h-20zM158 64h16v62h-16zM178 78h20v48h-20z';
/** `header` leaves room above for the buttons and below for the overlapping card. */
const VIEW_BOXES = { tile: '0 0 100 100', header: '0 -18 100 132' };

export type ArtFraming = keyof typeof VIEW_BOXES;

interface BuildingArtProps {
  /** The lit floor. None is lit when it is unknown or below ground. */
  floor: number | null;
  totalFloors: number | null;
  framing?: ArtFraming;
}

function drawWindowRow(rowIndex: number, rowHeight: number): string {
  const top = GROUND_Y - (rowIndex + 1) * rowHeight;
  return WINDOW_XS.map((left) => `M${left} ${top}h${WINDOW_WIDTH}v${rowHeight * 0.5}h-${WINDOW_WIDTH}z`).join(
    '',
  );
}

/** The app's mark, a building at night with one floor lit. It fills its parent. */
export const BuildingArt = memo(function BuildingArt({
  floor,
  totalFloors,
  framing = 'tile',
}: BuildingArtProps): ReactElement {
  const colors = useColors();
  const floorCount = totalFloors ?? Math.max(floor ?? 0, DEFAULT_FLOOR_COUNT);
  const rowCount = clamp(floorCount, 1, MAX_ROW_COUNT);
  const rowHeight = Math.min(MAX_ROW_HEIGHT, MAX_BUILDING_HEIGHT / rowCount);
  const roofY = GROUND_Y - rowCount * rowHeight - 5;
  const windowsPath = range(rowCount)
    .map((rowIndex) => drawWindowRow(rowIndex, rowHeight))
    .join('');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Gradient />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOXES[framing]} preserveAspectRatio="xMidYMax meet">
          <Path d={SKYLINE_PATH} fill={colors.onPanel} opacity={0.09} />
          <Rect x={28} y={roofY} width={44} height={GROUND_Y} rx={1.5} fill={colors.panelDeep} />
          <G strokeWidth={rowHeight * 0.08} strokeLinejoin="round">
            <Path d={windowsPath} fill={colors.onPanelMuted} stroke={colors.onPanelMuted} opacity={0.3} />
            {floor !== null && floor > 0 && (
              <Path
                d={drawWindowRow(Math.ceil((floor * rowCount) / floorCount) - 1, rowHeight)}
                fill={colors.panelAccent}
                stroke={colors.panelAccent}
              />
            )}
          </G>
        </Svg>
      </View>
    </View>
  );
});
