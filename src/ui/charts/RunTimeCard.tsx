import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { Bar } from 'victory-native/lib/components/victory-primitives/bar';
import { useRunTimeQuery, type DateRange, type RunTime } from '../../app/charts';
import { formatDuration, formatLocalDate, formatWeekday } from '../../format/time';
import { Card } from '../components/Card';
import { useTheme } from '../theme/theme';
import { ChartFrame } from './ChartFrame';
import { ChartHeader } from './ChartHeader';
import { ChartPath } from './ChartPath';
import { ChartQueryView } from './ChartQueryView';
import { formatRecentRunTime, formatRunTime } from './runTimeText';
import { formatDateTick, getValueTicks, type Tick } from './ticks';

const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.7;
const MAX_DATE_TICK_COUNT = 4;

type Days = RunTime['days'];

/** How long an output was on, as one bar per day. */
export function RunTimeCard({
  deviceId,
  range,
}: {
  deviceId: string;
  range: DateRange;
}): ReactNode {
  const { t } = useTranslation();
  const query = useRunTimeQuery(deviceId, range);
  return (
    <Card>
      <ChartHeader
        title={t('history.runTime.title')}
        value={query.data ? formatRunTime(sumDurationsSec(query.data.days)) : '–'}
        isDimmed={!query.data}
        note={query.data && formatRecentRunTime(query.data.last24HoursSec)}
      />
      <ChartQueryView
        query={query}
        isEmpty={({ days }) => sumDurationsSec(days) === 0}
        emptyMessage={t('history.runTime.none')}
      >
        {({ days }) => <RunTimeChart days={days} />}
      </ChartQueryView>
    </Card>
  );
}

function RunTimeChart({ days }: { days: Days }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const points = days.map(({ durationSec }, index) => ({ x: index, y: durationSec / 60 }));
  const maxMin = Math.max(...points.map(({ y }) => y));
  const tickUnitMin = maxMin > 60 ? 60 : 1;
  const yTicks = getValueTicks(0, maxMin / tickUnitMin, 1).map((unitCount) => ({
    value: unitCount * tickUnitMin,
    label: unitCount === 0 ? '0' : formatDuration(unitCount * tickUnitMin),
  }));

  function formatPoint(index: number): string {
    const day = days[index];
    if (!day) return '';
    const value = formatRunTime(day.durationSec);
    return t('history.chart.readout', { value, time: formatLocalDate(day.date) });
  }

  return (
    <ChartFrame
      label={t('history.runTime.summary', { duration: formatRunTime(sumDurationsSec(days)) })}
      xDomain={[-0.5, days.length - 0.5]}
      xTicks={getDayTicks(days)}
      yTicks={yTicks}
      points={points}
      formatPoint={formatPoint}
    >
      {(plot) => {
        const barWidth = Math.min((plot.toX(1) - plot.toX(0)) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
        return (
          <VictoryBar
            {...plot.victoryProps}
            groupComponent={<G />}
            dataComponent={<Bar pathComponent={<ChartPath />} />}
            data={points.filter(({ y }) => y > 0)}
            barWidth={barWidth}
            cornerRadius={barWidth / 6}
            style={{ data: { fill: colors.outputOn } }}
          />
        );
      }}
    </ChartFrame>
  );
}

function getDayTicks(days: Days): Tick[] {
  const hasWeekdayLabels = days.length > 1 && days.length <= 7;
  const step = hasWeekdayLabels ? 1 : Math.ceil(days.length / MAX_DATE_TICK_COUNT);
  return days.flatMap(({ date }, index) => {
    if (index % step !== Math.floor(step / 2)) return [];
    const isoWeekday = new Date(date).getUTCDay() || 7;
    return {
      value: index,
      label: hasWeekdayLabels ? formatWeekday(isoWeekday) : formatDateTick(new Date(date)),
    };
  });
}

function sumDurationsSec(days: Days): number {
  return days.reduce((total, { durationSec }) => total + durationSec, 0);
}
