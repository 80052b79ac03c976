import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import type { ColorName } from '@/theme/colors'
import { CARD_RADIUS } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

const WIDTH = 72
const HEIGHT = 124
const WAVE_HEIGHT = 7

interface TankPictureProps {
  levelPercent: number
  waterColor: ColorName
}

const TankPicture = ({ levelPercent, waterColor }: TankPictureProps) => {
  const { colors } = useTheme()
  const surfaceY = HEIGHT * (1 - levelPercent / 100)
  const waterPath = `M0 ${surfaceY} q${WIDTH / 4} ${-WAVE_HEIGHT} ${WIDTH / 2} 0 t${WIDTH / 2} 0 V${HEIGHT} H0 Z`
  return (
    <View
      aria-hidden
      style={[styles.tank, { backgroundColor: colors.background, borderColor: colors.divider }]}
    >
      <Svg width={WIDTH} height={HEIGHT}>
        {levelPercent > 0 && <Path d={waterPath} fill={colors[waterColor]} fillOpacity={0.75} />}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  tank: { borderWidth: 2, borderRadius: CARD_RADIUS, overflow: 'hidden' },
})

export default TankPicture
