import Icon from '@/components/common/Icon'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import type { ReadOptionsState } from '@/components/imports/useReadOptions'
import { t } from '@/lang/i18n'
import type { DateOrder, DecimalSeparator, FormatQuestion } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'
import { getNumberFormat } from '@/utils/numbers'

interface FormatQuestionCardProps extends ReadOptionsState {
  question: FormatQuestion
}

const formatUngroupedNumber = (value: string): string =>
  getNumberFormat({ useGrouping: false, maximumFractionDigits: 4 }).format(Number(value))

const FormatQuestionCard = ({ question, options, updateOptions }: FormatQuestionCardProps) => {
  const selectedAnswer = options[question.option] ?? question.answer
  return (
    <>
      <SectionHeader title={question.message} />
      <RowCard>
        {question.choices.map(({ answer, reading }) => (
          <ListRow
            key={answer}
            title={question.option === 'date_order' ? formatDate(reading) : formatUngroupedNumber(reading)}
            subtitle={t(`imports.answers.${answer as DateOrder | DecimalSeparator}`)}
            isSelected={answer === selectedAnswer}
            trailing={answer !== selectedAnswer && <Icon name="circle-outline" color="outline" />}
            onPress={() => updateOptions({ [question.option]: answer })}
          />
        ))}
      </RowCard>
    </>
  )
}

export default FormatQuestionCard
