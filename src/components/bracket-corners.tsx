import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CORNERS = [
  { className: 'left-0 top-0', path: 'M2 30V14A12 12 0 0 1 14 2H30' },
  { className: 'right-0 top-0', path: 'M2 2H18A12 12 0 0 1 30 14V30' },
  { className: 'bottom-0 right-0', path: 'M30 2V18A12 12 0 0 1 18 30H2' },
  { className: 'bottom-0 left-0', path: 'M30 30H14A12 12 0 0 1 2 18V2' },
];

/** Draws a bracket in each corner of its parent. */
export function BracketCorners({ color, size }: { color: string; size: number }): ReactNode {
  return CORNERS.map(({ className, path }) => (
    <View key={path} className={`absolute ${className}`}>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Path d={path} stroke={color} strokeWidth={3.5} strokeLinecap="round" fill="none" />
      </Svg>
    </View>
  ));
}
