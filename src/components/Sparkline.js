import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { formatRate } from '../domain/numberText';
import { TRAIL_MS, unbrokenRuns } from '../domain/trail';
import { colors, tones } from '../theme';

const WIDTH = 300;
const HEIGHT = 64;
const INSET = 4;
const HEADROOM = 1.25;

export function Sparkline({ trail, nowMs, levelUSvH }) {
  const rates = trail.map(point => point.rateUSvH);
  const latest = trail.at(-1);
  const topUSvH = HEADROOM * Math.max(levelUSvH, ...rates);
  const x = atMs => (WIDTH - INSET) * (1 - (nowMs - atMs) / TRAIL_MS);
  const y = rateUSvH => (HEIGHT - INSET) * (1 - rateUSvH / topUSvH);
  const description =
    rates.length > 0
      ? `from ${formatRate(Math.min(...rates))} to ${formatRate(Math.max(...rates))}`
      : 'nothing measured';

  return (
    <View
      accessible
      role="img"
      aria-label={`Dose rate in the last 10 minutes: ${description}`}
    >
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Line x1={0} x2={WIDTH} y1={y(0)} y2={y(0)} stroke={colors.border} />
        <Line
          x1={0}
          x2={WIDTH}
          y1={y(levelUSvH)}
          y2={y(levelUSvH)}
          stroke={tones.trouble.text}
          strokeDasharray="3 4"
        />
        {unbrokenRuns(trail).map((run, index) => (
          <Polyline
            key={index}
            points={run
              .map(
                point =>
                  `${x(point.atMs).toFixed(1)},${y(point.rateUSvH).toFixed(1)}`,
              )
              .join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {latest && (
          <Circle
            cx={x(latest.atMs)}
            cy={y(latest.rateUSvH)}
            r={3}
            fill={colors.accent}
          />
        )}
      </Svg>
    </View>
  );
}
