import { useWindowDimensions } from 'react-native'
import { COLUMN_DP, space } from './tokens'

const TABLET_DP = 600
const TWO_PANES_DP = 840
const SHORT_DP = 480

export function useLayout() {
  const { width, height } = useWindowDimensions()
  const isShort = height < SHORT_DP
  const margin = width >= TABLET_DP ? space.xl : space.lg
  return {
    width,
    /** A phone on its side, which has no height to spare. */
    isShort,
    hasTwoPanes: width >= TWO_PANES_DP && !isShort,
    margin,
    /** A centred single column with the screen's margins. */
    column: {
      width: '100%',
      maxWidth: COLUMN_DP + 2 * margin,
      alignSelf: 'center',
      paddingHorizontal: margin,
    } as const,
  }
}
