import { Image } from 'expo-image'
import { LinearGradient } from 'expo-linear-gradient'
import { useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import Svg, { Text as SvgText } from 'react-native-svg'
import { durationsMs } from './motion'
import { radius } from './tokens'
import { faces } from './typography'

const HUES =
  '#356b78 #a8482b #6f6a35 #46508c #7a3a56 #2f6b50 #8a6a2f #5e4a8c #2f5a6b #3f6b4a'.split(' ')
const SMALLEST_TITLED_DP = 72
const CORNER_DP = 22

/** The same hue for the same seed, such as a book's id. */
export const hueOf = (seed: string) =>
  HUES[[...seed].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % HUES.length]

export interface CoverProps {
  title: string
  hue: string
  size: number
  /** Null while the picture's address is being found. Without one, the title is typeset. */
  source?: { uri: string; headers?: Record<string, string> } | null
  round?: boolean
  /** Typesets the title at the top, clear of what lies in the bottom right corner, or in both. */
  clears?: 'corner' | 'corners'
}

export function Cover({ title, hue, size, source, round, clears }: CoverProps) {
  const [brokenUri, setBrokenUri] = useState<string>()
  const borderRadius = round ? radius.pill : radius.cover
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius, backgroundColor: hue, overflow: 'hidden' }}
    >
      <LinearGradient
        colors={['#00000014', '#0000008c']}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {source && source.uri !== brokenUri ? (
        <Image
          source={source}
          alt=""
          recyclingKey={source.uri}
          transition={durationsMs.quick}
          onError={() => setBrokenUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        source !== null && <Typeset title={title} size={size} clears={clears} />
      )}
    </View>
  )
}

function Typeset({ title, size, clears }: Pick<CoverProps, 'title' | 'size' | 'clears'>) {
  const initial = [...title.trim()][0]?.toUpperCase()
  if (size < SMALLEST_TITLED_DP) {
    return (
      <Text
        allowFontScaling={false}
        style={[styles.ink, { fontSize: size * 0.42, lineHeight: size, textAlign: 'center' }]}
      >
        {initial}
      </Text>
    )
  }
  const fontSize = Math.max(11, size * 0.09)
  const inset = size * 0.08
  return (
    <>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <SvgText
          x={size * 1.04}
          y={size * 1.06}
          textAnchor="end"
          fontFamily={faces.bold}
          fontSize={size * 0.8}
          fill="#ffffff1f"
        >
          {initial}
        </SvgText>
      </Svg>
      <Text
        allowFontScaling={false}
        numberOfLines={clears ? 3 : 4}
        style={[
          styles.ink,
          styles.title,
          clears ? { top: 0 } : { bottom: 0 },
          clears === 'corners' && { right: CORNER_DP },
          { fontSize, lineHeight: fontSize * 1.2, margin: inset },
        ]}
      >
        {title}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  ink: { fontFamily: faces.bold, color: '#f0e6d6' },
  title: { position: 'absolute', left: 0, right: 0 },
})
