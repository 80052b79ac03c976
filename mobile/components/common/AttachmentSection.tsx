import ListRow from '@/components/common/ListRow'
import PhotoGrid from '@/components/common/PhotoGrid'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import { useShareDownload } from '@/hooks/useSharing'
import type { Media } from '@/services/generated/api.schemas'
import { downloadMedia } from '@/services/generated/media'

interface AttachmentSectionProps {
  title: string
  media: Media
}

const AttachmentSection = ({ title, media }: AttachmentSectionProps) => {
  const shareDownload = useShareDownload()
  const openFile = () =>
    shareDownload.mutate({
      fetchFile: (options) => downloadMedia(media.id, options),
      fileName: media.file_name,
      mimeType: media.content_type,
    })
  return (
    <>
      <SectionHeader title={title} />
      {media.content_type.startsWith('image/') ? (
        <PhotoGrid photos={[media.id]} />
      ) : (
        <RowCard>
          <ListRow title={media.file_name} leading={<Tile icon="paperclip" />} onPress={openFile} />
        </RowCard>
      )}
    </>
  )
}

export default AttachmentSection
