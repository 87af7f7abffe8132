import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import type { StaticMapProps } from '../../src/adapters/StaticMap';

const PALETTES = {
  light: { block: '#ECEBE6', park: '#CFE6C4', street: '#FFFFFF' },
  dark: { block: '#2A2D34', park: '#243D2C', street: '#454A55' },
};

/** Draws the same street grid for every position. */
export function FakeStaticMap({ colorScheme }: StaticMapProps): ReactNode {
  const { block, park, street } = PALETTES[colorScheme];
  return (
    <Svg
      testID="static-map"
      width="100%"
      height="100%"
      viewBox="0 0 390 280"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={390} height={280} fill={block} />
      <Path d="M0 110 58 104 66 176 0 183Z" fill={park} />
      <Path
        d="M-10 104 400 60M-10 190 400 146M-10 276 400 232M52-10 84 290M172-10 204 290M292-10 324 290"
        stroke={street}
        strokeWidth={11}
      />
    </Svg>
  );
}
