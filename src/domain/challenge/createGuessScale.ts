import type { LocalDate } from '../dates/LocalDate';
import type { WorkSchedule } from '../profile/Profile';
import { getMinutesPerUnit } from '../workTime/WorkTime';
import { hasSameDisplay } from './hasSameDisplay';
import { listReadableMinutes } from './listReadableMinutes';
import { toEpochDay } from './toEpochDay';

const STOP_COUNT = 25;

/** Exceeds the ratio of about 250 that `STOP_COUNT` stops span. */
const CANDIDATE_RANGE_FACTOR = 1000;

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

interface GuessScaleOptions {
  actualMinutes: number;
  workSchedule: WorkSchedule;
  date: LocalDate;
}

export interface GuessScale {
  /** In ascending order. */
  stopMinutes: number[];
  initialIndex: number;
}

/**
 * Returns every second readable duration, counted from the closest one that
 * displays differently from `actualMinutes`. One that displays the same is its
 * neighbour, so it is skipped without leaving a gap that reveals the answer.
 */
function listCandidateStops(
  actualMinutes: number,
  workSchedule: WorkSchedule,
): number[] {
  const yearMinutes = getMinutesPerUnit(workSchedule).years;
  const readableMinutes = listReadableMinutes(
    Math.max(actualMinutes, yearMinutes) * CANDIDATE_RANGE_FACTOR,
    workSchedule,
  );
  const distances = readableMinutes.map(minutes =>
    hasSameDisplay(minutes, actualMinutes, workSchedule)
      ? Infinity
      : Math.abs(minutes - actualMinutes),
  );
  const closestIndex = distances.indexOf(Math.min(...distances));
  return readableMinutes.filter((_, index) => index % 2 === closestIndex % 2);
}

/** Returns a value in [0, 1). An irrational `step` spreads the values of successive dates evenly. */
function getDailyFraction(date: LocalDate, step: number): number {
  return Math.abs(toEpochDay(date) * step) % 1;
}

/** Returns the slider's stops and start. The same options always give the same scale. */
export function createGuessScale({
  actualMinutes,
  workSchedule,
  date,
}: GuessScaleOptions): GuessScale {
  const candidates = listCandidateStops(actualMinutes, workSchedule);
  const firstHigherIndex = candidates.findIndex(
    minutes => minutes > actualMinutes,
  );

  const maxLowerStopCount = Math.min(firstHigherIndex, STOP_COUNT - 1);
  const lowerStopCount = Math.ceil(
    maxLowerStopCount * (1 - getDailyFraction(date, GOLDEN_RATIO)),
  );
  const firstStopIndex = firstHigherIndex - lowerStopCount;

  // The start is in the central half of the positions that the answer can have.
  const startFraction = 0.25 + 0.5 * getDailyFraction(date, Math.SQRT2);

  return {
    stopMinutes: candidates.slice(firstStopIndex, firstStopIndex + STOP_COUNT),
    initialIndex: Math.round(maxLowerStopCount * startFraction),
  };
}
