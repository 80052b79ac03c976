import { StackActions, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

import AppText from '@/components/common/AppText'
import StackedBar from '@/components/common/StackedBar'
import FormScreen from '@/components/forms/FormScreen'
import {
  type LeaseValues,
  buildLeaseRequest,
  buildNewLeaseValues,
  toLeaseValues,
} from '@/components/leases/leaseValues'
import ClausesStep from '@/components/leases/steps/ClausesStep'
import DatesStep from '@/components/leases/steps/DatesStep'
import LateFeeStep from '@/components/leases/steps/LateFeeStep'
import LeasePreviewStep from '@/components/leases/steps/LeasePreviewStep'
import PartiesStep from '@/components/leases/steps/PartiesStep'
import RentTermsStep from '@/components/leases/steps/RentTermsStep'
import { useMembership } from '@/context/MembershipContext'
import { useSaveLease } from '@/hooks/api/leases'
import { useAppForm } from '@/hooks/useAppForm'
import { KEEP_DRAFT } from '@/hooks/useFormSubmit'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { LeaseDetail, Unit } from '@/services/generated/api.schemas'
import { requireValue } from '@/utils/requireValue'

const STEPS = [
  { name: 'parties', Content: PartiesStep },
  { name: 'dates', Content: DatesStep },
  { name: 'rent', Content: RentTermsStep },
  { name: 'lateFee', Content: LateFeeStep },
  { name: 'clauses', Content: ClausesStep },
  { name: 'preview', Content: LeasePreviewStep },
] as const

interface LeaseBuilderProps {
  unit?: Unit | null
  lease?: LeaseDetail
}

const LeaseBuilder = ({ unit = null, lease }: LeaseBuilderProps) => {
  const navigation = useAppNavigation()
  const membership = useMembership()
  const saveLease = useSaveLease(lease?.id)
  const form = useAppForm({
    draftKey: `lease:${lease?.id ?? unit?.id ?? 'new'}`,
    defaultValues: lease ? toLeaseValues(lease, unit, membership) : buildNewLeaseValues(unit, membership),
  })
  const [stepIndex, setStepIndex] = useState(0)
  const { name, Content } = requireValue(STEPS[stepIndex], 'step')
  const isLastStep = stepIndex === STEPS.length - 1
  const progress = t('leases.builder.step', { number: stepIndex + 1, total: STEPS.length })

  usePreventRemove(stepIndex > 0, ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type) ? setStepIndex(stepIndex - 1) : navigation.dispatch(action),
  )

  const submitLease = async (values: LeaseValues) => {
    const { id } = await saveLease.mutateAsync(buildLeaseRequest(values))
    navigation.dispatch(StackActions[lease ? 'popTo' : 'replace']('LeaseDetail', { id }))
  }

  const openNextStep = () => {
    setStepIndex(stepIndex + 1)
    return KEEP_DRAFT
  }
  return (
    <FormScreen
      key={name}
      title={t(lease ? 'leases.edit' : 'leases.add')}
      subtitle={progress}
      backIcon={stepIndex === 0 ? 'close' : 'arrow-left'}
      form={{ ...form, hasRestoredDraft: form.hasRestoredDraft && stepIndex === 0 }}
      submitLabel={t(isLastStep ? 'leases.builder.save' : 'leases.builder.next')}
      onSubmit={isLastStep ? submitLease : openNextStep}
    >
      <StackedBar
        summary={progress}
        segments={STEPS.map((_, index) => ({ weight: 1, color: index <= stepIndex ? 'primary' : 'divider' }))}
      />
      <AppText role="heading" variant="title">
        {t(`leases.builder.steps.${name}`)}
      </AppText>
      <Content form={form} />
    </FormScreen>
  )
}

export default LeaseBuilder
