import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import { useEntitlement } from '@/hooks/useEntitlement'
import { t } from '@/lang/i18n'
import { joinDetails } from '@/utils/text'

const describeLimit = (unitLimit: number | null = null) =>
  unitLimit === null ? t('settings.plan.noLimit') : t('settings.plan.limit', { count: unitLimit })

const SubscriptionScreen = () => {
  const { query, purchase, restore } = useEntitlement()
  return (
    <Screen title={t('settings.plan.title')}>
      <ScrollBody>
        <QueryView query={query}>
          {({ plan, purchasablePlans }) => (
            <>
              <Card>
                <Headline
                  label={t('settings.plan.current')}
                  value={plan?.name ?? t('settings.plan.unlimited')}
                  caption={joinDetails(describeLimit(plan?.unitLimit), plan?.price)}
                />
              </Card>
              {!plan && <Notice tone="success" message={t('settings.plan.nothingToBuy')} />}
              {purchasablePlans.length > 0 && (
                <>
                  <SectionHeader title={t('settings.plan.change')} />
                  <RowCard>
                    {purchasablePlans.map(({ id, name, unitLimit, price }) => (
                      <ListRow
                        key={id}
                        title={name}
                        subtitle={joinDetails(describeLimit(unitLimit), price)}
                        leading={<Tile icon="star-outline" />}
                        onPress={purchase.isPending ? undefined : () => purchase.mutate(id)}
                      />
                    ))}
                  </RowCard>
                  <Button
                    variant="text"
                    label={t('settings.plan.restore')}
                    isLoading={restore.isPending}
                    onPress={restore.mutate}
                  />
                </>
              )}
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  )
}

export default SubscriptionScreen
