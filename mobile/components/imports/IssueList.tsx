import { useState } from 'react'
import { View } from 'react-native'

import AppText from '@/components/common/AppText'
import Card from '@/components/common/Card'
import SectionHeader from '@/components/common/SectionHeader'
import { t } from '@/lang/i18n'
import type { RowIssue } from '@/services/generated/api.schemas'

const COLLAPSED_ISSUE_COUNT = 3

interface IssueListProps {
  title: string
  issues: RowIssue[]
  tone: 'danger' | 'warning'
}

const IssueList = ({ title, issues, tone }: IssueListProps) => {
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_ISSUE_COUNT)
  if (issues.length === 0) {
    return null
  }
  return (
    <>
      <SectionHeader
        title={title}
        action={
          issues.length > visibleCount && {
            label: t('common.seeAll'),
            onPress: () => setVisibleCount(Infinity),
          }
        }
      />
      <Card>
        {issues.slice(0, visibleCount).map(({ row_number, column, message }, index) => (
          <View key={index} accessible>
            <AppText variant="control" color={tone}>
              {t('imports.cell', { row: row_number, column })}
            </AppText>
            <AppText>{message}</AppText>
          </View>
        ))}
      </Card>
    </>
  )
}

export default IssueList
