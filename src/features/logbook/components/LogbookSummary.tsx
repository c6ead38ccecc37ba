import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles, FigureRow } from '@shared/components';
import { palette, space } from '@shared/design';
import { formatLength, formatMinutes, formatHeight, type Units } from '@shared/units';
import { logbookStatistics } from '../rules/statistics';
import { useLogbook } from '../store/logbook.store';
import { MonthlyBars } from './MonthlyBars';

interface LogbookSummaryProps {
  today: string;
  units: Units;
}

export const LogbookSummary = memo(function LogbookSummary({ today, units }: LogbookSummaryProps) {
  const months = useLogbook((logbook) => logbook.months);
  const distinctSummits = useLogbook((logbook) => logbook.distinctSummits);
  const { allTime, thisYear, lastTwelveMonths } = useMemo(
    () => logbookStatistics(months, today),
    [months, today],
  );
  return (
    <>
      <View style={[commonStyles.card, styles.totals]}>
        <FigureRow
          onColour
          figures={[
            { label: 'Walks', value: String(allTime.walks) },
            { label: 'Distance', value: formatLength(allTime.distanceM, units) },
            { label: 'Ascent', value: formatHeight(allTime.ascentM, units) },
            { label: 'Time', value: formatMinutes(allTime.durationMin) },
          ]}
        />
        <View style={styles.rule} />
        <FigureRow
          onColour
          figures={[
            { label: 'Walks this year', value: String(thisYear.walks) },
            { label: 'Distance this year', value: formatLength(thisYear.distanceM, units) },
            { label: 'Distinct summits', value: String(distinctSummits) },
          ]}
        />
      </View>
      <MonthlyBars months={lastTwelveMonths} units={units} />
    </>
  );
});

const styles = StyleSheet.create({
  totals: { gap: space.md, paddingHorizontal: space.md, backgroundColor: palette.purple },
  rule: { height: 1, opacity: 0.3, backgroundColor: palette.onColour },
});
