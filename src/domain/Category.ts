export const CATEGORIES = [
  'tech',
  'fashion',
  'cars',
  'travel',
  'luxury',
  'gaming',
  'realEstate',
  'food',
  'home',
  'beauty',
  'leisure',
  'services',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];
