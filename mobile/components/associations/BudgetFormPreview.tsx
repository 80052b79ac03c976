import { type Control, useWatch } from 'react-hook-form'

import BudgetShares from '@/components/associations/BudgetShares'
import { type BudgetValues, buildBudgetRequest } from '@/components/associations/budgetValues'
import Notice from '@/components/common/Notice'
import { useBudgetPreview } from '@/hooks/api/associations'
import { t } from '@/lang/i18n'
import { getErrorMessage } from '@/services/apiErrors'
import { isDecimal } from '@/utils/numbers'

interface BudgetFormPreviewProps {
  control: Control<BudgetValues>
  currency: string
}

const BudgetFormPreview = ({ control, currency }: BudgetFormPreviewProps) => {
  const request = useWatch({
    control,
    compute: (values) => (isDecimal(values.operating_amount) ? buildBudgetRequest(values) : null),
  })
  const { data: preview, error } = useBudgetPreview(request)
  if (!preview || !request) {
    return error && <Notice tone="warning" message={getErrorMessage(error)} />
  }
  return (
    <>
      {preview.past_instalment_count > 0 && (
        <Notice
          tone="warning"
          message={t('associations.budget.past', { count: preview.past_instalment_count })}
        />
      )}
      <BudgetShares
        shares={preview.shares}
        method={preview.method}
        frequency={request.frequency}
        currency={currency}
      />
    </>
  )
}

export default BudgetFormPreview
