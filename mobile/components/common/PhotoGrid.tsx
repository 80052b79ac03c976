import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Icon from '@/components/common/Icon'
import MediaImage, { getPhotoKey, type Photo } from '@/components/common/MediaImage'
import PhotoViewer from '@/components/common/PhotoViewer'
import Touchable from '@/components/common/Touchable'
import { t } from '@/lang/i18n'
import { CONTROL_RADIUS, TOUCH_TARGET } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

interface PhotoGridProps {
  photos: readonly Photo[]
  onRemove?: (index: number) => void
}

/** Thumbnails that open the photo viewer. It renders nothing without photos. */
const PhotoGrid = ({ photos, onRemove }: PhotoGridProps) => {
  const { colors } = useTheme()
  const [openIndex, setOpenIndex] = useState<number | null>(null)
  if (photos.length === 0) {
    return null
  }
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={getPhotoKey(photo)}>
          <Touchable
            aria-label={t('photos.position', { number: index + 1, total: photos.length })}
            onPress={() => setOpenIndex(index)}
          >
            <MediaImage photo={photo} style={[styles.thumbnail, { backgroundColor: colors.neutralFill }]} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(index)}
              style={styles.removeTarget}
            >
              <View style={[styles.removeButton, { backgroundColor: colors.inverseSurface }]}>
                <Icon name="close" size={16} color="onInverseSurface" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  thumbnail: { width: 78, height: 78, borderRadius: CONTROL_RADIUS },
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 4,
  },
  removeButton: { padding: 3, borderRadius: 12 },
})

export default PhotoGrid
