import { View } from 'react-native'

import { useTheme } from '@/theme/ThemeContext'

const Divider = () => {
  const { colors } = useTheme()
  return <View style={{ height: 1, backgroundColor: colors.divider }} />
}

export default Divider
