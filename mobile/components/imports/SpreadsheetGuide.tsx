import StateView from '@/components/common/StateView'
import { useShareDownload } from '@/hooks/useSharing'
import { t } from '@/lang/i18n'
import { downloadUnitTemplate } from '@/services/generated/unit-imports'

const TEMPLATE = {
  fetchFile: downloadUnitTemplate,
  fileName: 'Lintel.xlsx',
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
}

const SpreadsheetGuide = () => {
  const shareDownload = useShareDownload()
  return (
    <StateView
      icon="file-table-outline"
      title={t('imports.units.guideTitle')}
      message={t('imports.units.guide')}
      actions={[
        {
          label: t('imports.units.template'),
          icon: 'tray-arrow-down',
          variant: 'outlined',
          isLoading: shareDownload.isPending,
          onPress: () => shareDownload.mutate(TEMPLATE),
        },
      ]}
    />
  )
}

export default SpreadsheetGuide
