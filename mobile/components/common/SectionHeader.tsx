import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Button, { type ButtonProps } from '@/components/common/Button'
import { useIsLargeText } from '@/hooks/useIsLargeText'

export interface SectionHeaderProps {
  title: string
  /** A formatted total. */
  value?: string
  action?: Pick<ButtonProps, 'label' | 'onPress'> | false
  trailing?: ReactNode
}

const SectionHeader = ({ title, value, action, trailing }: SectionHeaderProps) => {
  const isLargeText = useIsLargeText()
  return (
    <View style={[styles.header, isLargeText && styles.largeTextHeader]}>
      <AppText role="heading" variant="section" style={[styles.title, !isLargeText && styles.inlineTitle]}>
        {title}
      </AppText>
      {!!value && (
        <AppText isTabular variant="section">
          {value}
        </AppText>
      )}
      {action && <Button variant="text" {...action} />}
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  // The negative margins absorb the height that the action's touch target needs.
  header: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    marginTop: -4,
    marginBottom: -12,
    paddingHorizontal: 2,
  },
  largeTextHeader: { paddingVertical: 11 },
  title: { flexGrow: 1, flexShrink: 1 },
  // The title wraps beside the action, down to this width. Otherwise the action moves below it.
  inlineTitle: { flexBasis: 100, paddingVertical: 11 },
})

export default SectionHeader
