import {
  MONTHS_PER_YEAR,
  WEEKS_PER_YEAR,
} from '../profile/calculateHourlyRate';
import type { WorkSchedule } from '../profile/Profile';
import { getMinutesPerUnit, toWorkTime } from './WorkTime';

export const WORKING_LIFE_YEARS = 40;

const MINUTES_PER_SMALLEST_CELL = 5;
const DAYS_PER_WEEK = 7;
const USUAL_WORKDAYS_PER_WEEK = 5;
const MAX_WEEK_ROW_COUNT = 5;
const YEARS_PER_DECADE = 10;
/** Keeps binary rounding error from adding an empty row to an exact number of rows. */
const ROW_TOLERANCE = 1e-9;

interface GridScale {
  rowUnit: 'hour' | 'workday' | 'week' | 'month' | 'decade';
  rowMinutes: number;
  cellMinutes: number;
}

interface WorkTimeGridLayout extends Omit<GridScale, 'rowMinutes'> {
  cellsPerRow: number;
  /** The number of filled cells in each row. */
  filledCellCounts: number[];
  /** Above 1, the work time does not fit the grid. */
  workingLifeCount: number;
}

function selectScale(minutes: number, schedule: WorkSchedule): GridScale {
  const {
    hours: hourMinutes,
    workdays: workdayMinutes,
    years: yearMinutes,
  } = getMinutesPerUnit(schedule);
  const weekMinutes = yearMinutes / WEEKS_PER_YEAR;
  const { unit } = toWorkTime(minutes, schedule);

  if (unit === 'minutes') {
    return {
      rowUnit: 'hour',
      rowMinutes: hourMinutes,
      cellMinutes: MINUTES_PER_SMALLEST_CELL,
    };
  }
  if (unit === 'years') {
    return {
      rowUnit: 'decade',
      rowMinutes: YEARS_PER_DECADE * yearMinutes,
      cellMinutes: yearMinutes,
    };
  }
  // A schedule such as 80 weekly hours at 1 hour a day has more workdays than a week has days.
  const workdaysPerWeek = Math.min(weekMinutes / workdayMinutes, DAYS_PER_WEEK);
  if (
    minutes / workdayMinutes <=
    Math.max(workdaysPerWeek, USUAL_WORKDAYS_PER_WEEK)
  ) {
    return {
      rowUnit: 'workday',
      rowMinutes: workdayMinutes,
      cellMinutes: hourMinutes,
    };
  }
  const cellMinutes = weekMinutes / workdaysPerWeek;
  return minutes <= MAX_WEEK_ROW_COUNT * weekMinutes
    ? { rowUnit: 'week', rowMinutes: weekMinutes, cellMinutes }
    : {
        rowUnit: 'month',
        rowMinutes: yearMinutes / MONTHS_PER_YEAR,
        cellMinutes,
      };
}

export function createWorkTimeGrid(
  minutes: number,
  schedule: WorkSchedule,
): WorkTimeGridLayout {
  const { rowUnit, rowMinutes, cellMinutes } = selectScale(minutes, schedule);
  const rowCount =
    rowUnit === 'decade'
      ? WORKING_LIFE_YEARS / YEARS_PER_DECADE
      : Math.max(1, Math.ceil(minutes / rowMinutes - ROW_TOLERANCE));

  return {
    rowUnit,
    cellMinutes,
    cellsPerRow: rowMinutes / cellMinutes,
    filledCellCounts: Array.from({ length: rowCount }, (_, rowIndex) => {
      const remainingMinutes = Math.max(0, minutes - rowIndex * rowMinutes);
      return Math.min(remainingMinutes, rowMinutes) / cellMinutes;
    }),
    workingLifeCount:
      minutes / (WORKING_LIFE_YEARS * getMinutesPerUnit(schedule).years),
  };
}
