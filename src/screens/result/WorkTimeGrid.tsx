import { StyleSheet, useWindowDimensions } from 'react-native';
import type { WorkSchedule } from '../../domain/profile/Profile';
import {
  createWorkTimeGrid,
  WORKING_LIFE_YEARS,
} from '../../domain/workTime/createWorkTimeGrid';
import { useFormatter } from '../../i18n/useFormatter';
import { CellRow } from '../../ui/CellRow';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const ROW_LABEL_WIDTH = 62;
const CELL_HEIGHTS = { hour: 24, workday: 18, week: 18, month: 9, decade: 14 };

export function WorkTimeGrid({
  minutes,
  schedule,
}: {
  minutes: number;
  schedule: WorkSchedule;
}) {
  const { t, formatNumber, formatWorkTime } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const {
    rowUnit,
    cellMinutes,
    cellsPerRow,
    filledCellCounts,
    workingLifeCount,
  } = createWorkTimeGrid(minutes, schedule);
  const hasRowLabels = rowUnit === 'workday' || rowUnit === 'week';

  return (
    <Stack gap="sm">
      <Stack aria-hidden gap={hasRowLabels ? 'sm' : 'xs'}>
        {filledCellCounts.map((filledCount, rowIndex) => (
          <Row key={rowIndex} gap="none">
            {hasRowLabels && (
              <Text
                variant="caption"
                color="onHeroSecondary"
                style={{ minWidth: ROW_LABEL_WIDTH * fontScale }}
              >
                {t(`result.grid.rowLabel.${rowUnit}`, { number: rowIndex + 1 })}
              </Text>
            )}
            <CellRow
              cellCount={cellsPerRow}
              filledCount={filledCount}
              cellHeight={CELL_HEIGHTS[rowUnit]}
              rowIndex={rowIndex}
              rowCount={filledCellCounts.length}
              style={styles.cells}
            />
          </Row>
        ))}
      </Stack>
      {!hasRowLabels && (
        <Text variant="caption" color="onHeroSecondary">
          {workingLifeCount > 1
            ? t('result.grid.overflow', {
                multiple: formatNumber(workingLifeCount, 1),
                years: WORKING_LIFE_YEARS,
              })
            : t(`result.grid.legend.${rowUnit}`, {
                cell: formatWorkTime(cellMinutes, schedule),
                years: WORKING_LIFE_YEARS,
              })}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cells: { flex: 1 },
});
