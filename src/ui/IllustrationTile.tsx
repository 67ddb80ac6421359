import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrations';
import { DEFAULT_TILE_SIZE, Tile } from './Tile';
import type { Tone } from './tones';

const ILLUSTRATION_SCALE = 0.66;

interface IllustrationTileProps {
  name: IllustrationName;
  size?: number;
  tone?: Tone;
}

export function IllustrationTile({
  name,
  size = DEFAULT_TILE_SIZE,
  tone = 'neutral',
}: IllustrationTileProps) {
  return (
    <Tile size={size} tone={tone}>
      <Illustration name={name} size={Math.round(size * ILLUSTRATION_SCALE)} />
    </Tile>
  );
}
