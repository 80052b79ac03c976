import type { LocalFile } from '@/adapters/files'
import FileField from '@/components/forms/FileField'
import FormSheet from '@/components/forms/FormSheet'
import { useImportExchangeRates } from '@/hooks/api/accounts'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { requireValue } from '@/utils/requireValue'
import { showToast } from '@/utils/toast'

interface ImportValues {
  file: LocalFile | null
}

const ImportRatesSheet = ({ onClose }: { onClose: () => void }) => {
  const importRates = useImportExchangeRates()
  const form = useAppForm<ImportValues>({ draftKey: null, defaultValues: { file: null } })

  const importFile = async ({ file }: ImportValues) => {
    const result = await importRates.mutateAsync({ file: requireValue(file, 'file') })
    showToast(t('accounts.rates.imported', { count: result.added_count }))
  }

  return (
    <FormSheet
      form={form}
      title={t('accounts.rates.import')}
      message={t('accounts.rates.importMessage')}
      submitLabel={t('accounts.rates.import')}
      onSubmit={importFile}
      onClose={onClose}
    >
      <FileField control={form.control} name="file" label={t('accounts.rates.file')} />
    </FormSheet>
  )
}

export default ImportRatesSheet
