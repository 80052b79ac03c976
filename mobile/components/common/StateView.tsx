import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import BuildingsPicture from '@/components/common/BuildingsPicture'
import Button, { type ButtonProps } from '@/components/common/Button'
import Icon, { type IconName } from '@/components/common/Icon'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { Tone } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeContext'

export interface StateViewProps {
  /** Without an icon, the picture is of buildings. */
  icon?: IconName
  tone?: Tone
  title: string
  message: string
  /** The first is the main action. False entries are left out. */
  actions?: (ButtonProps | false)[]
}

/** An empty, error or success state: a picture, a sentence and what to do next. */
const StateView = ({ icon, tone = 'info', title, message, actions = [] }: StateViewProps) => {
  const { colors } = useTheme()
  const isNarrow = useIsNarrow()
  return (
    <View style={[styles.container, isNarrow && styles.narrowContainer]}>
      <View aria-hidden style={styles.picture}>
        {icon ? (
          <View
            style={[styles.disc, isNarrow && styles.narrowDisc, { backgroundColor: colors[`${tone}Fill`] }]}
          >
            <View
              style={[
                styles.iconCard,
                isNarrow && styles.narrowIconCard,
                { backgroundColor: colors.surface },
              ]}
            >
              <Icon name={icon} size={isNarrow ? 28 : 38} color={tone} />
            </View>
          </View>
        ) : (
          <BuildingsPicture />
        )}
      </View>
      <AppText isCentered role="heading" variant="title">
        {title}
      </AppText>
      <AppText isCentered color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {actions
        .filter((action) => action !== false)
        .map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'filled' : 'outlined'} {...action} />
        ))}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 32,
  },
  picture: { alignItems: 'center', marginBottom: 6 },
  disc: { width: 120, height: 120, alignItems: 'center', justifyContent: 'center', borderRadius: 60 },
  iconCard: { width: 68, height: 68, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
  narrowContainer: { paddingHorizontal: 0, paddingVertical: 12 },
  narrowDisc: { width: 84, height: 84 },
  narrowIconCard: { width: 48, height: 48, borderRadius: 14 },
  message: { marginBottom: 12 },
})

export default StateView
