import { useWindowDimensions } from 'react-native'
import { COLUMN_DP, space } from './tokens'

const TABLET_DP = 600
const TWO_PANES_DP = 840

export function useLayout() {
  const { width } = useWindowDimensions()
  const isTablet = width >= TABLET_DP
  const margin = isTablet ? space.xl : space.lg
  return {
    width,
    isTablet,
    hasTwoPanes: width >= TWO_PANES_DP,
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
