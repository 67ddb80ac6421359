import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { RADII } from './tokens';
import { TONES, type Tone } from './tones';
import { useTheme } from './useTheme';

export const DEFAULT_TILE_SIZE = 44;

interface TileProps {
  size: number;
  tone: Tone;
  children: ReactNode;
}

export function Tile({ size, tone, children }: TileProps) {
  const { colors } = useTheme();
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: (RADII.tile * size) / DEFAULT_TILE_SIZE,
        backgroundColor: colors[TONES[tone].background],
      }}
    >
      {children}
    </Stack>
  );
}
