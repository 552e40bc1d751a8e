import { useRef, useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Text } from '@/src/components/common/Text'
import { RADIUS } from '@/src/config/theme'
import { useStore } from '@/src/hooks/useStore'
import { useStyles } from '@/src/hooks/useStyles'
import { copyLink, shareCsv, sharePicture } from '@/src/services/sharing'
import { useChart } from './ChartContext'
import { ChartPicture, PICTURE } from './ChartPicture'
import { fileNameOf, pictureCaptions, strikesCsv, viewPath } from './sharedView'

function Choices({ scene }) {
  const styles = useStyles(shareStyles)
  const { metric, style, painCurve, place } = useChart()
  const picture = useRef(null)
  const [outcome, setOutcome] = useState(null)
  const { view, frame } = scene
  const { symbol, expiry } = pictureCaptions(view)

  const attempt = (share, done) => async () => {
    setOutcome(null)
    try {
      const result = await share()
      setOutcome(done && { tone: 'call', words: done(result) })
    } catch (error) {
      setOutcome({ tone: 'put', words: `That could not be shared. ${error.message}` })
    }
  }
  const path = () =>
    viewPath({ view, window: frame.window, strike: place.chosen.get()?.strike, metric, style, painCurve })

  return (
    <>
      <View style={styles.buttons}>
        <Button
          label="Image"
          icon="image-outline"
          style={styles.button}
          onPress={attempt(() => sharePicture(picture.current, `${fileNameOf(view)}.png`))}
        />
        <Button
          label="CSV"
          icon="grid-outline"
          kind="secondary"
          style={styles.button}
          onPress={attempt(() => shareCsv(strikesCsv(view), `${fileNameOf(view)}.csv`))}
        />
        <Button
          label="Copy link"
          icon="link-outline"
          kind="secondary"
          style={styles.button}
          onPress={attempt(
            () => copyLink(path()),
            (link) => `Copied ${link}`,
          )}
        />
      </View>
      {outcome && (
        <Text variant="caption" tone={outcome.tone} role="alert" testID="share-outcome" selectable>
          {outcome.words}
        </Text>
      )}
      <View style={styles.frame} accessible role="img" aria-label={`The chart of ${symbol}. ${expiry}`}>
        <View ref={picture} collapsable={false} testID="share-picture" style={styles.picture}>
          <ChartPicture shown={scene} metric={metric} style={style} painCurve={painCurve} />
        </View>
      </View>
    </>
  )
}

/** The contents of the Share sheet. */
export function ShareSheet() {
  const scene = useStore(useChart().scene)
  return scene ? (
    <Choices scene={scene} />
  ) : (
    <Text tone="muted">There is no chart to share until it has loaded.</Text>
  )
}

const shareStyles = ({ colors }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 8, gap: 5 },
  frame: {
    width: '100%',
    maxWidth: PICTURE.width,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  picture: { width: '100%', aspectRatio: PICTURE.width / PICTURE.height },
})
