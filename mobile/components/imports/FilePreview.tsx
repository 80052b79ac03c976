import type { ReactNode } from 'react'

import Notice from '@/components/common/Notice'
import type { QueryState } from '@/components/common/QueryView'
import Skeleton from '@/components/common/Skeleton'
import ColumnList from '@/components/imports/ColumnList'
import FormatQuestionCard from '@/components/imports/FormatQuestionCard'
import IssueList from '@/components/imports/IssueList'
import OptionRow from '@/components/imports/OptionRow'
import type { ReadOptionsState } from '@/components/imports/useReadOptions'
import { t } from '@/lang/i18n'
import { getErrorMessage, isTransientError } from '@/services/apiErrors'
import {
  type BankImportPreview,
  TextEncoding,
  type UnitImportPreview,
} from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'

const ENCODINGS = ['automatic', ...Object.values(TextEncoding)] as const

interface FilePreviewProps<Preview> extends ReadOptionsState {
  query: QueryState<Preview>
  /** Renders what the file holds, once it has its required columns and no question is open. */
  children: (preview: Preview) => ReactNode
}

/** Shows a file's questions, errors and columns around what its importer found in it. */
const FilePreview = <Preview extends BankImportPreview | UnitImportPreview>({
  query,
  children,
  ...state
}: FilePreviewProps<Preview>) => {
  if (query.error) {
    const action = isTransientError(query.error) && { label: t('common.retry'), onPress: query.refetch }
    return <Notice tone="danger" message={getErrorMessage(query.error)} action={action} />
  }
  if (!query.data) {
    return <Skeleton hasSummary rowCount={3} />
  }

  const { table, blocking_message, error_count, row_errors, notices } = query.data
  const lacksColumn = !!table?.missing_fields.length
  const hasOpenQuestion = !!table?.questions.some(({ answer }) => !answer)
  return (
    <>
      {table && table.sheet_names.length > 1 && (
        <OptionRow
          title={t('imports.sheet', { total: table.sheet_names.length })}
          icon="file-table-outline"
          options={buildOptions(table.sheet_names, (name) => name)}
          value={table.sheet}
          onChange={(sheet) => state.updateOptions({ sheet, column_mapping: undefined })}
        />
      )}
      {lacksColumn && blocking_message && <Notice tone="warning" message={blocking_message} />}
      {table && <ColumnList table={table} {...state} />}
      {table?.questions.map((question) => (
        <FormatQuestionCard key={question.option} question={question} {...state} />
      ))}
      {error_count > 0 && <Notice tone="danger" message={t('imports.fixErrors')} />}
      <IssueList title={t('imports.errorCount', { count: error_count })} issues={row_errors} tone="danger" />
      {!lacksColumn && !hasOpenQuestion && children(query.data)}
      {notices.map((notice) => (
        <Notice key={notice} tone="neutral" message={notice} />
      ))}
      {!table?.sheet && (
        <OptionRow
          title={t('imports.encoding')}
          icon="translate"
          options={buildOptions(ENCODINGS, (encoding) => t(`imports.encodings.${encoding}`))}
          value={state.options.encoding ?? 'automatic'}
          onChange={(encoding) =>
            state.updateOptions({ encoding: encoding === 'automatic' ? undefined : encoding })
          }
        />
      )}
    </>
  )
}

export default FilePreview
