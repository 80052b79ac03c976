import type { IconName } from '@/components/common/Icon'
import Tile from '@/components/common/Tile'
import { isImageDocument } from '@/components/documents/documentValues'
import { DocumentKind, type DocumentRow } from '@/services/generated/api.schemas'
import type { Tone } from '@/theme/colors'

const KIND_TILES: Record<DocumentKind, { icon: IconName; tone: Tone }> = {
  upload: { icon: 'file-document-outline', tone: 'neutral' },
  lease: { icon: 'file-sign', tone: 'info' },
  receipt: { icon: 'file-pdf-box', tone: 'success' },
  statement: { icon: 'file-chart-outline', tone: 'warning' },
}

const DocumentTile = ({ document }: { document: DocumentRow }) => {
  const { icon, tone } = KIND_TILES[document.kind]
  return <Tile icon={isImageDocument(document) ? 'file-image-outline' : icon} tone={tone} />
}

export default DocumentTile
