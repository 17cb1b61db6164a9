import { inBackground } from '@/lib/failure'
import { useStore } from '@/lib/useStore'
import { Group } from '@/ui/Group'
import { Row } from '@/ui/Row'
import { Segments } from '@/ui/Segments'
import { SwitchRow } from '@/ui/SwitchRow'
import { Text } from '@/ui/Text'
import { SpeedSlider } from './parts/SpeedSlider'
import { playbackPrefs, SKIP_CHOICES_SECONDS, type PlaybackPrefs } from './playbackPrefs'
import { EXTENSION_MINUTES } from './sleep'
import { formatSpeed } from './speed'

const SKIP_OPTIONS = SKIP_CHOICES_SECONDS.map((value) => ({ value, title: `${value} s` }))

const change = (prefs: Partial<PlaybackPrefs>) => inBackground(playbackPrefs.update(prefs))

export function PlaybackSettings() {
  const prefs = useStore(playbackPrefs)
  return (
    <Group title="Playback">
      <Row
        icon="speed"
        title="Default speed"
        help="For new books. Each book then keeps its own."
        trailing={<Text variant="mono">{formatSpeed(prefs.defaultSpeed)}</Text>}
      >
        <SpeedSlider
          label="Default speed"
          value={prefs.defaultSpeed}
          onChange={(defaultSpeed) => change({ defaultSpeed })}
        />
      </Row>
      <Row icon="forward-30" title="Skip interval" help="Also on the lock screen">
        <Segments
          label="Skip interval"
          options={SKIP_OPTIONS}
          value={prefs.skipSeconds}
          onChange={(skipSeconds) => change({ skipSeconds })}
        />
      </Row>
      <SwitchRow
        icon="replay"
        title="Rewind on resuming"
        help="2 to 30 seconds, more after a longer break"
        value={prefs.rewindOnResume}
        onChange={(rewindOnResume) => change({ rewindOnResume })}
      />
      <SwitchRow
        icon="vibration"
        title="Shake for more time"
        help={`A shake adds ${EXTENSION_MINUTES} minutes to the sleep timer`}
        value={prefs.shakeToExtend}
        onChange={(shakeToExtend) => change({ shakeToExtend })}
      />
    </Group>
  )
}
