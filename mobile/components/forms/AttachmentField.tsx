import type { FieldValues } from 'react-hook-form'

import Button from '@/components/common/Button'
import Columns from '@/components/common/Columns'
import IconButton from '@/components/common/IconButton'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import FieldMessage from '@/components/forms/FieldMessage'
import { useAdapters } from '@/context/AdaptersContext'
import type { FieldProps } from '@/hooks/useField'
import { useFileField } from '@/hooks/useFileField'
import { t } from '@/lang/i18n'

/** Takes one photo or PDF. Its form value is a LocalFile, or null. */
const AttachmentField = <Values extends FieldValues>(props: FieldProps<Values>) => {
  const { files, photos } = useAdapters()
  const { file, errorMessage, chooseFile, clearFile } = useFileField(props)

  const pickPhoto = async () => {
    const [uri] = await photos.pickPhotos(1)
    return uri ? photos.resizePhoto(uri) : null
  }
  return (
    <>
      <SectionHeader title={props.label} />
      {file ? (
        <RowCard>
          <ListRow
            title={file.name}
            leading={<Tile icon="paperclip" />}
            trailing={
              <IconButton
                icon="close"
                label={t('common.clear', { label: props.label })}
                onPress={clearFile}
              />
            }
          />
        </RowCard>
      ) : (
        <Columns minColumnWidth={130}>
          <Button
            isCompact
            variant="outlined"
            icon="image-outline"
            label={t('dues.report.photo')}
            onPress={() => chooseFile(pickPhoto)}
          />
          <Button
            isCompact
            variant="outlined"
            icon="paperclip"
            label={t('dues.report.file')}
            onPress={() => chooseFile(() => files.pickDocument(['application/pdf', 'image/*']))}
          />
        </Columns>
      )}
      <FieldMessage hint={props.hint} errorMessage={errorMessage} />
    </>
  )
}

export default AttachmentField
