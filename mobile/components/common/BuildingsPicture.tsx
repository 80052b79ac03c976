import Svg, { Circle, Rect } from 'react-native-svg'

import { useTheme } from '@/theme/ThemeContext'

const WINDOW_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8]
const LIT_WINDOW_INDEXES = [2, 4]

const BuildingsPicture = () => {
  const { colors } = useTheme()
  return (
    <Svg width={168} height={148} viewBox="0 0 168 148">
      <Circle cx={82} cy={74} r={72} fill={colors.infoFill} />
      <Rect x={28} y={60} width={44} height={70} rx={5} fill={colors.chartForecast} />
      <Rect x={38} y={73} width={16} height={9} rx={2} fill={colors.surface} />
      <Rect x={38} y={93} width={16} height={9} rx={2} fill={colors.surface} />
      <Rect x={64} y={20} width={64} height={110} rx={6} fill={colors.primary} />
      {WINDOW_INDEXES.map((index) => (
        <Rect
          key={index}
          x={75 + (index % 3) * 16}
          y={33 + Math.floor(index / 3) * 22}
          width={10}
          height={11}
          rx={2}
          fill={LIT_WINDOW_INDEXES.includes(index) ? colors.chartDue : colors.surface}
        />
      ))}
      <Rect x={87} y={104} width={18} height={26} rx={3} fill={colors.surface} />
      <Rect x={142} y={114} width={4} height={16} fill={colors.success} />
      <Circle cx={144} cy={107} r={13} fill={colors.chartPaid} />
      <Rect x={5} y={128} width={158} height={4} rx={2} fill={colors.outline} />
    </Svg>
  )
}

export default BuildingsPicture
