import { Path } from 'react-native-svg'

import { useTheme } from '@/theme/ThemeContext'

export interface ChartPoint {
  x: number
  y: number
}

interface AreaLineProps {
  /** At least one point. A single point draws as a dot. */
  points: ChartPoint[]
  baselineY: number
}

const AreaLine = ({ points, baselineY }: AreaLineProps) => {
  const { colors } = useTheme()
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' L')} h0.1`
  return (
    <>
      <Path d={`${linePath} V${baselineY} H${points[0]?.x} Z`} fill={colors.infoFill} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={points.length > 1 ? 2 : 5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  )
}

export default AreaLine
