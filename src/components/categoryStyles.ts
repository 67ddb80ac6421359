import type { Category } from '../domain/Category';
import { CHART_COLORS } from '../ui/colors';
import type { IllustrationName } from '../ui/illustrations';

export const CATEGORY_STYLES: Record<
  Category,
  { illustration: IllustrationName; color: string }
> = {
  tech: { illustration: 'laptop', color: CHART_COLORS.indigo },
  fashion: { illustration: 'running_shoe', color: CHART_COLORS.pink },
  cars: { illustration: 'automobile', color: CHART_COLORS.red },
  travel: { illustration: 'airplane', color: CHART_COLORS.sky },
  luxury: { illustration: 'gem_stone', color: CHART_COLORS.gold },
  gaming: { illustration: 'video_game', color: CHART_COLORS.violet },
  realEstate: { illustration: 'house', color: CHART_COLORS.brown },
  food: { illustration: 'pizza', color: CHART_COLORS.amber },
  home: { illustration: 'couch_and_lamp', color: CHART_COLORS.teal },
  beauty: { illustration: 'lipstick', color: CHART_COLORS.magenta },
  leisure: { illustration: 'admission_tickets', color: CHART_COLORS.green },
  services: { illustration: 'bellhop_bell', color: CHART_COLORS.lime },
  other: { illustration: 'shopping_bags', color: CHART_COLORS.slate },
};
