import type { LocalDate } from '../dates/LocalDate';
import type { WorkSchedule } from '../profile/Profile';
import { getMinutesPerUnit } from '../workTime/WorkTime';
import { hasSameDisplay } from './hasSameDisplay';
import { listReadableMinutes } from './listReadableMinutes';
import { toEpochDay } from './toEpochDay';

const STOP_COUNT = 11;

/** The answer is at most this many intervals from the start, and the start at least as far from each end. */
const MAX_ANSWER_DISTANCE = 3;

/** Excludes the stops next to the answer, where an untouched slider would often earn three stars. */
const MIN_ANSWER_DISTANCE = 2;

/** Exceeds the ratio of about 10 that `STOP_COUNT` stops span. */
const CANDIDATE_RANGE_FACTOR = 100;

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

/**
 * Returns an integer in [0, `count`), uniformly over dates. Each irrational `seed` gives its own
 * sequence. Squaring the day keeps one date's value from predicting the next.
 */
function getDailyInteger(date: LocalDate, seed: number, count: number): number {
  return Math.floor(((toEpochDay(date) ** 2 * seed) % 1) * count);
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

  // The start is as often above the answer as below it. The range is then chosen around the
  // start, so neither the bounds nor the thumb's position tells on which side the answer lies.
  const isStartAboveAnswer = getDailyInteger(date, GOLDEN_RATIO, 2) === 1;
  const answerDistance =
    MIN_ANSWER_DISTANCE +
    getDailyInteger(
      date,
      Math.E,
      MAX_ANSWER_DISTANCE - MIN_ANSWER_DISTANCE + 1,
    );
  const startIndex = isStartAboveAnswer
    ? firstHigherIndex + answerDistance - 1
    : Math.max(0, firstHigherIndex - answerDistance);
  const lowerStopCount =
    MAX_ANSWER_DISTANCE +
    getDailyInteger(date, Math.SQRT2, STOP_COUNT - 2 * MAX_ANSWER_DISTANCE);
  const firstStopIndex = Math.max(0, startIndex - lowerStopCount);

  return {
    stopMinutes: candidates.slice(firstStopIndex, firstStopIndex + STOP_COUNT),
    initialIndex: startIndex - firstStopIndex,
  };
}
