import Svg, { Rect } from 'react-native-svg'

import { useTheme } from '@/theme/ThemeContext'

const Logo = () => {
  const { colors } = useTheme()
  return (
    <Svg width={48} height={42} viewBox="0 0 48 42" fill={colors.onAppBar}>
      <Rect width={48} height={10} rx={3} />
      <Rect x={6} y={14} width={11} height={28} rx={3} />
      <Rect x={31} y={14} width={11} height={28} rx={3} opacity={0.6} />
    </Svg>
  )
}

export default Logo
