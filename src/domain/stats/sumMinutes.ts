export function sumMinutes(items: readonly { minutes: number }[]): number {
  return items.reduce((total, { minutes }) => total + minutes, 0);
}
