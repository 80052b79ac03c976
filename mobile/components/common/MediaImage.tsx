import { Image } from 'expo-image'
import { useMemo, useState } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import type { LocalFile } from '@/adapters/files'
import Icon from '@/components/common/Icon'
import { useAdapters } from '@/context/AdaptersContext'
import { useRequestContext } from '@/hooks/useRequestContext'

/** A media id on the server, or a file that is not uploaded yet. */
export type Photo = string | LocalFile

export const getPhotoKey = (photo: Photo): string => (typeof photo === 'string' ? photo : photo.uri)

interface MediaImageProps {
  photo: Photo
  contentFit?: 'cover' | 'contain'
  style: StyleProp<ViewStyle>
}

/** Loads `photo` as the active membership. The cached copy is deleted with the membership's other cached data. */
const MediaImage = ({ photo, contentFit = 'cover', style }: MediaImageProps) => {
  const { serverUrl } = useAdapters()
  const { headers } = useRequestContext()
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading')
  const source = useMemo(
    () =>
      typeof photo === 'string' ? { uri: `${serverUrl}/api/v1/media/${photo}`, headers } : { uri: photo.uri },
    [photo, serverUrl, headers],
  )
  return (
    <View aria-busy={status === 'loading'} style={[styles.frame, style]}>
      {status !== 'loaded' && (
        <Icon name={status === 'failed' ? 'image-off-outline' : 'image-outline'} color="outline" />
      )}
      <Image
        source={source}
        contentFit={contentFit}
        cachePolicy="memory-disk"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
})

export default MediaImage
