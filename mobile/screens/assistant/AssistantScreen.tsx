import { useState } from 'react'

import Conversation from '@/components/assistant/Conversation'
import { listExchanges } from '@/components/assistant/exchanges'
import QuestionInput from '@/components/assistant/QuestionInput'
import SuggestedQuestions from '@/components/assistant/SuggestedQuestions'
import AppBarButton from '@/components/common/AppBarButton'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import QueryScreen from '@/components/common/QueryScreen'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import StateView from '@/components/common/StateView'
import { useMembership } from '@/context/MembershipContext'
import { useAskAssistant, useAssistantMessages, useClearAssistantMessages } from '@/hooks/api/assistant'
import { t } from '@/lang/i18n'

const AssistantScreen = () => {
  const { portfolio_name } = useMembership()
  const historyQuery = useAssistantMessages()
  const request = useAskAssistant()
  const clearMessages = useClearAssistantMessages()
  const [isClearing, setIsClearing] = useState(false)
  const exchanges = listExchanges(historyQuery.data ?? [], request)

  const askQuestion = (text: string) => {
    if (!request.isPending) {
      request.mutate(text)
    }
  }

  return (
    <QueryScreen title={t('assistant.title')} query={historyQuery}>
      {() => (
        <Screen
          title={t('assistant.title')}
          subtitle={t('assistant.subtitle', { name: portfolio_name })}
          actions={
            exchanges.length > 0 && (
              <AppBarButton
                icon="delete-sweep-outline"
                label={t('assistant.clear.action')}
                onPress={() => setIsClearing(true)}
              />
            )
          }
          footer={<QuestionInput isBusy={request.isPending} onAsk={askQuestion} />}
        >
          {exchanges.length > 0 ? (
            <Conversation exchanges={exchanges} historyQuery={historyQuery} onAsk={askQuestion} />
          ) : (
            <ScrollBody>
              <StateView icon="creation" title={t('assistant.emptyTitle')} message={t('assistant.empty')} />
            </ScrollBody>
          )}
          <SuggestedQuestions
            askedQuestions={exchanges.slice(-2).map(({ question }) => question)}
            onAsk={askQuestion}
          />
          {isClearing && (
            <ConfirmDialog
              isDestructive
              title={t('assistant.clear.action')}
              message={t('assistant.clear.message')}
              confirmLabel={t('common.delete')}
              onConfirm={() => clearMessages.mutateAsync().then(request.reset)}
              onClose={() => setIsClearing(false)}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  )
}

export default AssistantScreen
