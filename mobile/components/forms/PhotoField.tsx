import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Keyboard } from 'react-native'

import type { LocalFile } from '@/adapters/files'
import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import Columns from '@/components/common/Columns'
import PhotoGrid from '@/components/common/PhotoGrid'
import SectionHeader from '@/components/common/SectionHeader'
import Sheet from '@/components/common/Sheet'
import CameraModal from '@/components/forms/CameraModal'
import FieldMessage from '@/components/forms/FieldMessage'
import { useAdapters } from '@/context/AdaptersContext'
import { type FieldProps, useField } from '@/hooks/useField'
import { t } from '@/lang/i18n'
import { showErrorToast } from '@/utils/toast'

const MAX_PHOTO_COUNT = 6

/** Its form value is an array of resized LocalFiles, from the camera or the library. */
const PhotoField = <Values extends FieldValues>(props: FieldProps<Values>) => {
  const { links, photos } = useAdapters()
  const { value: files, setValue, errorMessage } = useField<Values, LocalFile[]>(props)
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'denied'>('closed')
  const [isPicking, setIsPicking] = useState(false)
  const [selectionError, setSelectionError] = useState<string>()
  const freeCount = MAX_PHOTO_COUNT - files.length
  const limitMessage = t('photos.limit', { limit: MAX_PHOTO_COUNT })

  const addPhotos = async (uris: string[]) => {
    const results = await Promise.allSettled(uris.slice(0, freeCount).map(photos.resizePhoto))
    const newFiles = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
    setValue([...files, ...newFiles])
    if (newFiles.length < results.length) {
      setSelectionError(t('photos.unreadable'))
    } else if (uris.length > freeCount) {
      setSelectionError(limitMessage)
    }
  }
  const removePhoto = (removedIndex: number) => {
    setSelectionError(undefined)
    setValue(files.filter((_, index) => index !== removedIndex))
  }

  const openCamera = async () => setCameraState((await photos.requestCameraPermission()) ? 'open' : 'denied')
  const closeCamera = () => setCameraState('closed')
  const openLibrary = async () => {
    setIsPicking(true)
    await photos
      .pickPhotos(freeCount)
      .then(addPhotos)
      .finally(() => setIsPicking(false))
  }
  const openWithinLimit = (openSource: () => Promise<void>) => {
    Keyboard.dismiss()
    setSelectionError(freeCount > 0 ? undefined : limitMessage)
    if (freeCount > 0) {
      openSource().catch(showErrorToast)
    }
  }
  const openSettings = () => {
    closeCamera()
    links.openSettings().catch(showErrorToast)
  }

  return (
    <>
      <SectionHeader
        title={props.label}
        value={files.length > 0 ? `${files.length}/${MAX_PHOTO_COUNT}` : ''}
      />
      <PhotoGrid photos={files} onRemove={isPicking ? undefined : removePhoto} />
      <Columns minColumnWidth={130}>
        <Button
          isCompact
          variant="outlined"
          icon="camera-outline"
          label={t('photos.camera')}
          isDisabled={isPicking}
          onPress={() => openWithinLimit(openCamera)}
        />
        <Button
          isCompact
          variant="outlined"
          icon="image-multiple-outline"
          label={t('photos.library')}
          isLoading={isPicking}
          onPress={() => openWithinLimit(openLibrary)}
        />
      </Columns>
      <FieldMessage hint={props.hint} errorMessage={selectionError ?? errorMessage} />
      {cameraState === 'open' && <CameraModal onCapture={(uri) => addPhotos([uri])} onClose={closeCamera} />}
      {cameraState === 'denied' && (
        <Sheet
          layout="form"
          title={t('photos.deniedTitle')}
          footer={
            <>
              <Button label={t('photos.openSettings')} onPress={openSettings} />
              <Button variant="outlined" label={t('photos.skip')} onPress={closeCamera} />
            </>
          }
          onClose={closeCamera}
        >
          <AppText color="textSecondary">{t('photos.denied')}</AppText>
        </Sheet>
      )}
    </>
  )
}

export default PhotoField
