import { useState } from 'react'

import SegmentedControl from '@/components/common/SegmentedControl'
import DateRangeFields from '@/components/forms/DateRangeFields'
import FormSheet from '@/components/forms/FormSheet'
import { useMembership } from '@/context/MembershipContext'
import { useAppForm } from '@/hooks/useAppForm'
import { useShareDownload, useSharePdf } from '@/hooks/useSharing'
import { t } from '@/lang/i18n'
import type { PrintableDocument } from '@/services/generated/api.schemas'
import type { RequestOptions } from '@/services/httpClient'
import { type DateRange, getPresetRange } from '@/utils/dateRanges'
import { buildOptions } from '@/utils/options'

interface ExportSheetProps {
  /** What the statement is about, such as a property's name. It also names the CSV file. */
  subject: string
  /** Defaults to the last 12 months. */
  initialRange?: DateRange
  fetchCsv: (range: DateRange, options: RequestOptions) => Promise<unknown>
  fetchDocument: (range: DateRange, options: RequestOptions) => Promise<PrintableDocument>
  onClose: () => void
}

/** Asks for a date range and a format, then opens the share sheet with the statement. */
const ExportSheet = ({ subject, initialRange, fetchCsv, fetchDocument, onClose }: ExportSheetProps) => {
  const { time_zone } = useMembership()
  const form = useAppForm({
    draftKey: null,
    defaultValues: initialRange ?? getPresetRange('last12Months', time_zone),
  })
  const [format, setFormat] = useState<'pdf' | 'csv'>('pdf')
  const sharePdf = useSharePdf()
  const shareDownload = useShareDownload()

  const exportStatement = (range: DateRange) =>
    format === 'pdf'
      ? sharePdf.mutateAsync((options) => fetchDocument(range, options))
      : shareDownload.mutateAsync({
          fetchFile: (options) => fetchCsv(range, options),
          fileName: `${subject} ${range.start_date} ${range.end_date}.csv`,
          mimeType: 'text/csv',
        })

  return (
    <FormSheet
      form={form}
      title={t('reports.statement')}
      message={subject}
      submitLabel={t('reports.export')}
      onSubmit={exportStatement}
      onClose={onClose}
    >
      <DateRangeFields form={form} />
      <SegmentedControl
        options={buildOptions(['pdf', 'csv'], (value) => t(`reports.formats.${value}`))}
        value={format}
        onChange={setFormat}
      />
    </FormSheet>
  )
}

export default ExportSheet
