import { useState } from 'react'
import { StyleSheet } from 'react-native'

import AppBarButton from '@/components/common/AppBarButton'
import MediaImage, { type Photo } from '@/components/common/MediaImage'
import PhotoModal from '@/components/common/PhotoModal'
import ZoomableView from '@/components/common/ZoomableView'
import { t } from '@/lang/i18n'

interface PhotoViewerProps {
  photos: readonly Photo[]
  initialIndex?: number
  onClose: () => void
}

const PhotoViewer = ({ photos, initialIndex = 0, onClose }: PhotoViewerProps) => {
  const [index, setIndex] = useState(initialIndex)
  const photo = photos[index]
  const moveIndex = (step: number) => setIndex((index + step + photos.length) % photos.length)
  return (
    <PhotoModal
      title={t('photos.position', { number: index + 1, total: photos.length })}
      footer={
        photos.length > 1 && (
          <>
            <AppBarButton icon="chevron-left" label={t('photos.previous')} onPress={() => moveIndex(-1)} />
            <AppBarButton icon="chevron-right" label={t('photos.next')} onPress={() => moveIndex(1)} />
          </>
        )
      }
      onClose={onClose}
    >
      {photo && (
        <ZoomableView key={index} onSwipe={moveIndex}>
          <MediaImage photo={photo} contentFit="contain" style={StyleSheet.absoluteFill} />
        </ZoomableView>
      )}
    </PhotoModal>
  )
}

export default PhotoViewer
