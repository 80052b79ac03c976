import { StyleSheet, View } from 'react-native'

import AppTextInput from '@/components/common/AppTextInput'
import Icon from '@/components/common/Icon'
import IconButton from '@/components/common/IconButton'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import type { Search } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import { CONTROL_RADIUS } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

interface SearchBarProps {
  search: Search
  placeholder?: string
  autoFocus?: boolean
}

const SearchBar = ({ search, placeholder = t('common.search'), autoFocus }: SearchBarProps) => {
  const { colors } = useTheme()
  const isLargeText = useIsLargeText()
  const label = t('common.search')
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <Icon name="magnify" />
      <AppTextInput
        aria-label={label}
        placeholder={isLargeText ? label : placeholder}
        value={search.text}
        onChangeText={search.setText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        returnKeyType="search"
        style={styles.input}
      />
      {search.text !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear', { label })}
          onPress={() => search.setText('')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingStart: 12,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  input: { paddingVertical: 8 },
})

export default SearchBar
