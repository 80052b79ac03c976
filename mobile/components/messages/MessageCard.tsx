import AppText from '@/components/common/AppText'
import Card from '@/components/common/Card'

interface MessageCardProps {
  caption?: string
  subject?: string
  body: string
}

const MessageCard = ({ caption, subject, body }: MessageCardProps) => (
  <Card>
    {!!caption && <AppText variant="secondary">{caption}</AppText>}
    {!!subject && <AppText variant="section">{subject}</AppText>}
    <AppText selectable>{body}</AppText>
  </Card>
)

export default MessageCard
