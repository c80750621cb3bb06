import { scaleLog } from 'd3-scale';
import { clamp } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The share of the track on each side of the range. */
const MARGIN_RATIO = 0.22;
/** Keeps the scale defined when every sale had the same price. */
const DOMAIN_PADDING_RATIO = 0.001;

interface LabelledValue {
  value: number;
  text: string;
}

interface RangeBarProps {
  low: LabelledValue;
  high: LabelledValue;
  /** Drawn as a tick. */
  center: number;
  /** Drawn as a ring. Beyond the track it stays at the end, with an arrow. */
  marker: LabelledValue;
  label: string;
}

/** Puts its child at `position`, from 0 to 1, without letting it leave the row. */
function Positioned({ position, children }: { position: number; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center">
      <View style={{ flexGrow: position }} />
      {children}
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

export function RangeBar({ low, high, center, marker, label }: RangeBarProps): ReactElement {
  const getPosition = scaleLog(
    [low.value * (1 - DOMAIN_PADDING_RATIO), high.value * (1 + DOMAIN_PADDING_RATIO)],
    [MARGIN_RATIO, 1 - MARGIN_RATIO],
  );
  const exactPosition = getPosition(marker.value);
  const position = clamp(exactPosition, 0, 1);
  const endLabelStyle = { width: `${2 * MARGIN_RATIO * 100}%` } as const;

  return (
    <View accessible role="img" aria-label={label} className="gap-0.5">
      <Positioned position={position}>
        <Text variant="caption" isBold tone="accentText" className="shrink">
          {marker.text}
        </Text>
      </Positioned>
      <View className="mx-2.5 h-5 justify-center">
        <View className="-mx-2.5 h-2 rounded-full bg-track" />
        <View
          className="absolute h-2 rounded-full bg-range"
          style={{ left: `${MARGIN_RATIO * 100}%`, right: `${MARGIN_RATIO * 100}%` }}
        />
        <View
          className="absolute -ml-px h-4 w-0.5 bg-heading"
          style={{ left: `${getPosition(center) * 100}%` }}
        />
        <View
          className="absolute -ml-2.5 h-5 w-5 items-center justify-center rounded-full border-[3px] border-accent bg-card"
          style={{ left: `${position * 100}%` }}
        >
          {position !== exactPosition && (
            <Icon name={position === 0 ? 'chevron-left' : 'chevron-right'} size={14} color="accentText" />
          )}
        </View>
      </View>
      <View className="mx-2.5 flex-row justify-between">
        {[low, high].map(({ text }, index) => (
          <Text key={index} variant="caption" tone="muted" className="text-center" style={endLabelStyle}>
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}
