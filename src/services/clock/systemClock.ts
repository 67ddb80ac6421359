import type { Clock } from './Clock';

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
};
