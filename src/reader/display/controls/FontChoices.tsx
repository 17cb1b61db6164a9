import { View } from 'react-native'
import { picking } from '@/platform/picking'
import { useIsPro, withPro } from '@/pro/entitlement'
import { Button } from '@/ui/Button'
import { haptics } from '@/ui/haptics'
import { Icon } from '@/ui/Icon'
import { Notice } from '@/ui/Notice'
import { Text } from '@/ui/Text'
import { themedStyles } from '@/ui/theme'
import { radius, space, TARGET_DP } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import { inBackground } from '@/lib/failure'
import { useAction } from '@/ui/useAction'
import { FAMILIES, needsPro } from '../fonts/catalogue'
import type { Font } from '../fonts/chosenFont'
import { adoptOwnFont, removeOwnFont } from '../fonts/ownFont'
import { useChosenFont } from '../fonts/useChosenFont'
import { useTextFace } from '../fonts/useTextFace'
import { BUNDLED_FONTS, type FontChoice } from '../prefs'
import { changePrefs } from '../readerPrefs'
import { usePref } from './usePref'

interface TileProps {
  choice: FontChoice
  name: string
  /** Draws the name. The publisher's font is known only inside a book. */
  font?: Font
  chosen: boolean
}

function FontTile({ choice, name, font, chosen }: TileProps) {
  const styles = useStyles()
  const fontFamily = useTextFace(font)
  const isLocked = !useIsPro() && needsPro(choice)
  const choose = () => {
    haptics.tick()
    changePrefs({ font: choice, publisherStyle: false })
  }
  return (
    <Touch
      role="radio"
      label={isLocked ? `${name}, Pro` : name}
      aria-checked={chosen}
      style={[styles.tile, chosen && styles.chosen]}
      onPress={isLocked ? () => withPro(choose) : choose}
    >
      <Text numberOfLines={2} style={[styles.name, fontFamily ? { fontFamily } : null]}>
        {name}
      </Text>
      {isLocked && <Icon name="lock" size={16} color="gold" />}
    </Touch>
  )
}

async function pickOwnFont() {
  const [picked] = await picking.pickFiles('font')
  if (picked) await adoptOwnFont(picked)
}

export function FontChoices() {
  const styles = useStyles()
  const inUse = useChosenFont()
  const [ownFont] = usePref('ownFont')
  const isPro = useIsPro()
  const adding = useAction(pickOwnFont)
  const bundled = (pro: boolean) =>
    BUNDLED_FONTS.filter((font) => needsPro(font) === pro).map((font) => (
      <FontTile
        key={font}
        choice={font}
        font={font}
        name={FAMILIES[font].name}
        chosen={inUse === font}
      />
    ))
  return (
    <View style={styles.choices}>
      <View role="radiogroup" aria-label="Font" style={styles.grid}>
        {bundled(false)}
        <FontTile choice="publisher" name="Publisher’s font" chosen={!inUse} />
        {bundled(true)}
        {ownFont && (
          <FontTile
            choice="own"
            font={ownFont}
            name={ownFont.name}
            chosen={typeof inUse === 'object'}
          />
        )}
      </View>
      {adding.failure && <Notice message={adding.failure.message} detail={adding.failure.detail} />}
      <Button
        kind="outlined"
        icon={isPro ? 'add' : 'lock'}
        title={ownFont ? 'Replace your font file' : 'Use a font file'}
        label={isPro ? undefined : 'Use a font file, Pro'}
        busy={adding.busy}
        onPress={() => withPro(adding.run)}
      />
      {ownFont && (
        <Button
          kind="plain"
          icon="delete-outline"
          title="Remove your font"
          onPress={() => inBackground(removeOwnFont(), 'Could not remove the font')}
        />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  choices: { gap: space.sm, padding: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 148,
    minHeight: TARGET_DP + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.row,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.control,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
  name: { flex: 1, fontSize: 15 },
}))
