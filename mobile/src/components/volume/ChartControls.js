import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { IconButton } from '@/src/components/common/Button'
import { Text, TIGHT } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { SPACE, TOUCH_TARGET } from '@/src/config/theme'
import { useTheme } from '@/src/context/ThemeContext'
import { useStyles } from '@/src/hooks/useStyles'
import { useChart } from './ChartContext'
import { CHART_STYLES } from './chartOptions'
import { METRICS } from './measures'

/** The least width that shows all three styles beside the metrics. */
export const CONTROLS_WIDTH = 374

// Two strikes in each style, on a 22 by 14 grid.
const GLYPHS = {
  grouped: { calls: 'M1 14V3h4v11zM13 14V8h4v6z', puts: 'M5 14V7h4v7zM17 14V0h4v14z' },
  mixed: { calls: 'M1 14V3h8v11zM13 14V8h8v6z', puts: 'M3.5 14V7h3v7zM15.5 14V0h3v14z' },
  stacked: { calls: 'M1 14V8h8v6zM13 14v-4h8v4z', puts: 'M1 8V4h8v4zM13 10V0h8v10z' },
}

const MetricToggle = memo(function MetricToggle({ metric, onChange }) {
  const styles = useStyles(controlStyles)
  return (
    <View role="radiogroup" aria-label="Metric" style={styles.metrics}>
      <View style={styles.track} />
      {METRICS.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === metric}
          rapid
          onPress={() => onChange(value)}
          style={styles.metric}
        >
          <View style={[styles.segment, value === metric && styles.checked]}>
            <Text
              variant="badge"
              tone={value === metric ? 'onPrimary' : 'text'}
              style={styles.metricName}
              {...FIXED}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  )
})

// Eight targets share one row, so their words barely grow with the system's text size.
const FIXED = { ...TIGHT, maxFontSizeMultiplier: 1.05 }

function StyleButton({ option: { value, label }, isCurrent, ...props }) {
  const styles = useStyles(controlStyles)
  const { colors } = useTheme()
  const { calls, puts } = GLYPHS[value]
  return (
    <Touchable rapid style={styles.style} {...props}>
      <Svg width={22} height={14} aria-hidden>
        <Path
          d={calls}
          fill={isCurrent ? colors.call : colors.control}
          fillOpacity={isCurrent && value !== 'mixed' ? 1 : 0.45}
        />
        <Path d={puts} fill={isCurrent ? colors.put : colors.control} />
      </Svg>
      <Text
        variant={isCurrent ? 'badge' : 'footnote'}
        tone={isCurrent ? 'primary' : 'muted'}
        style={styles.styleName}
        {...FIXED}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const StyleToggle = memo(function StyleToggle({ style, isNarrow, onChange }) {
  const styles = useStyles(controlStyles)
  if (isNarrow) {
    const place = CHART_STYLES.findIndex(({ value }) => value === style)
    const next = CHART_STYLES[(place + 1) % CHART_STYLES.length]
    return (
      <StyleButton
        isCurrent
        option={CHART_STYLES[place]}
        aria-label={`${CHART_STYLES[place].label} bars. Change to ${next.value}`}
        onPress={() => onChange(next.value)}
      />
    )
  }
  return (
    <View role="radiogroup" aria-label="Chart style" style={styles.row}>
      {CHART_STYLES.map((option) => (
        <StyleButton
          key={option.value}
          role="radio"
          aria-checked={option.value === style}
          isCurrent={option.value === style}
          option={option}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
})

/** The metric and the style. Where `width` is short, one button steps through the styles. */
export const ChartControls = memo(function ChartControls({ width }) {
  const styles = useStyles(controlStyles)
  const { metric, setMetric, style, setStyle } = useChart()
  const isNarrow = width < CONTROLS_WIDTH
  const spare = width - CONTROLS_WIDTH + (isNarrow ? 2 * TOUCH_TARGET : 0)
  const inset = Math.min(SPACE.card, 4 + spare / 4)
  return (
    <View style={[styles.controls, { width, paddingLeft: inset, paddingRight: inset - 3 }]}>
      <MetricToggle metric={metric} onChange={setMetric} />
      <StyleToggle style={style} isNarrow={isNarrow} onChange={setStyle} />
    </View>
  )
})

export const OptionsButton = memo(function OptionsButton() {
  const { sheet, isLocked } = useChart()
  return (
    <IconButton
      icon={isLocked ? 'lock-closed' : 'options-outline'}
      size={20}
      label={isLocked ? 'Chart options, axis locked' : 'Chart options'}
      onPress={() => sheet.set('options')}
    />
  )
})

const SEGMENT_HEIGHT = 32

const controlStyles = ({ colors }) => ({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 2,
  },
  row: { flexDirection: 'row' },
  metrics: { flex: 1, maxWidth: 360, flexDirection: 'row', alignItems: 'center' },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: SEGMENT_HEIGHT,
    borderRadius: 9,
    backgroundColor: colors.divider,
  },
  metric: { flexGrow: 1, minWidth: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
  segment: {
    height: SEGMENT_HEIGHT,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
  checked: { backgroundColor: colors.primary },
  metricName: { fontSize: 12 },
  style: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  styleName: { fontSize: 10, lineHeight: 13 },
})
