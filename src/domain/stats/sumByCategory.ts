import type { Calculation } from '../calculation/Calculation';
import type { Category } from '../Category';

export interface CategoryTotal {
  category: Category;
  minutes: number;
}

/** Returns the largest total first. Entries without a category count as `other`. */
export function sumByCategory(
  calculations: readonly Calculation[],
): CategoryTotal[] {
  const minutesByCategory = new Map<Category, number>();
  for (const { category = 'other', minutes } of calculations) {
    minutesByCategory.set(
      category,
      (minutesByCategory.get(category) ?? 0) + minutes,
    );
  }
  return [...minutesByCategory]
    .map(([category, minutes]) => ({ category, minutes }))
    .sort((first, second) => second.minutes - first.minutes);
}
