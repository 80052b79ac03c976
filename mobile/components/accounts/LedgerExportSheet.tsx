import ExportSheet from '@/components/forms/ExportSheet'
import type { ReportScope } from '@/hooks/api/accounts'
import { downloadLedgerCsv, getLedgerStatement } from '@/services/generated/reports'
import type { DateRange } from '@/utils/dateRanges'

interface LedgerExportSheetProps {
  scope: ReportScope
  subject: string
  initialRange: DateRange
  onClose: () => void
}

const LedgerExportSheet = ({ scope, ...props }: LedgerExportSheetProps) => (
  <ExportSheet
    {...props}
    fetchCsv={(range, options) => downloadLedgerCsv({ ...scope, ...range }, options)}
    fetchDocument={(range, options) => getLedgerStatement({ ...scope, ...range }, options)}
  />
)

export default LedgerExportSheet
