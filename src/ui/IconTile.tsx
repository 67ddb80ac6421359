import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import { DEFAULT_TILE_SIZE, Tile } from './Tile';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps) {
  return (
    <Tile size={DEFAULT_TILE_SIZE} tone={tone}>
      <Icon icon={icon} color={TONES[tone].foreground} />
    </Tile>
  );
}
