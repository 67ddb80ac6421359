import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import { DEFAULT_TILE_SIZE, Tile } from './Tile';

export function IconTile({ icon }: { icon: LucideIcon }) {
  return (
    <Tile size={DEFAULT_TILE_SIZE} tone="primary">
      <Icon icon={icon} color="primary" />
    </Tile>
  );
}
