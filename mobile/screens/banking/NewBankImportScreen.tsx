import { useWatch } from 'react-hook-form'

import type { LocalFile } from '@/adapters/files'
import StatementGuide from '@/components/banking/StatementGuide'
import StatementSummary from '@/components/banking/StatementSummary'
import CurrencyField from '@/components/forms/CurrencyField'
import FileField from '@/components/forms/FileField'
import FormScreen from '@/components/forms/FormScreen'
import FilePreview from '@/components/imports/FilePreview'
import { useReadOptions } from '@/components/imports/useReadOptions'
import { useMembership } from '@/context/MembershipContext'
import { useBankImportPreview, useCreateBankImport } from '@/hooks/api/banking'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { UploadLimit } from '@/services/generated/api.schemas'
import { requireValue } from '@/utils/requireValue'
import { showToast } from '@/utils/toast'

const NewBankImportScreen = ({ navigation }: RouteProps<'NewBankImport'>) => {
  const form = useAppForm<{ file: LocalFile | null; currency: string }>({
    draftKey: null,
    defaultValues: { file: null, currency: useMembership().base_currency },
  })
  const { control } = form
  const [file, currency] = useWatch({ control, name: ['file', 'currency'] })
  const readOptions = useReadOptions(file)
  const body = file && { ...readOptions.options, file, currency }
  const previewQuery = useBankImportPreview(body)
  const createImport = useCreateBankImport()
  const count = file && !previewQuery.data?.blocking_message && previewQuery.data?.new_count

  const importFile = async () => {
    if (previewQuery.isPending || previewQuery.isPlaceholderData) {
      return showToast(t('imports.stillReading'), 'info')
    }
    const { id } = await createImport.mutateAsync(requireValue(body, 'file'))
    navigation.replace('BankImport', { id })
  }

  return (
    <FormScreen
      title={t('banking.importStatement')}
      form={form}
      submitLabel={count ? t('banking.submit', { count }) : t('imports.submit')}
      onSubmit={importFile}
    >
      <FileField
        control={control}
        name="file"
        label={t('banking.statement')}
        hint={t('banking.fileHint', { limit: UploadLimit.megabytes })}
      />
      {file ? (
        <FilePreview query={previewQuery} {...readOptions}>
          {(preview) => (
            <>
              {preview.uses_default_currency && (
                <CurrencyField control={control} name="currency" label={t('banking.currency')} />
              )}
              <StatementSummary preview={preview} />
            </>
          )}
        </FilePreview>
      ) : (
        <StatementGuide />
      )}
    </FormScreen>
  )
}

export default NewBankImportScreen
