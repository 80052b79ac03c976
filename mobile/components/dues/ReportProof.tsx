import ListRow from '@/components/common/ListRow'
import PhotoGrid from '@/components/common/PhotoGrid'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import { useShareDownload } from '@/hooks/useSharing'
import { t } from '@/lang/i18n'
import type { Media } from '@/services/generated/api.schemas'
import { downloadMedia } from '@/services/generated/media'

const ReportProof = ({ proof, title = t('dues.report.proof') }: { proof: Media; title?: string }) => {
  const shareDownload = useShareDownload()
  const openFile = () =>
    shareDownload.mutate({
      fetchFile: (options) => downloadMedia(proof.id, options),
      fileName: proof.file_name,
      mimeType: proof.content_type,
    })
  return (
    <>
      <SectionHeader title={title} />
      {proof.content_type.startsWith('image/') ? (
        <PhotoGrid photos={[proof.id]} />
      ) : (
        <RowCard>
          <ListRow title={proof.file_name} leading={<Tile icon="paperclip" />} onPress={openFile} />
        </RowCard>
      )}
    </>
  )
}

export default ReportProof
