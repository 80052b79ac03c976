import { type LateFeeValues, toLateFeeValues } from '@/components/billing/lateFeeValues'
import type { MemberChoice } from '@/components/members/MemberField'
import { t } from '@/lang/i18n'
import type {
  Milestone,
  PaymentPlanDetail,
  PlanTemplate,
  Stage,
  StageInputRequest,
  Unit,
} from '@/services/generated/api.schemas'
import { addCalendarDays } from '@/utils/dates'
import { formatShortMoney, sumAmounts } from '@/utils/money'
import { formatPercent, isDecimal } from '@/utils/numbers'

export interface StageValues {
  /** Not named `id`, which useFieldArray overwrites. */
  stageId?: string
  isPaid: boolean
  name: string
  percent: string
  amount: string
  trigger: 'date' | 'milestone'
  due_date: string
  milestone: string
  days_after_milestone: string
}

export interface PlanValues extends LateFeeValues {
  unit: Unit | null
  buyer_member: MemberChoice | null
  total_price: string
  is_reservation: boolean
  /** The field of every stage that is shown and sent. */
  split: 'percent' | 'amount'
  stages: StageValues[]
}

export const buildStageValues = (values: Partial<StageValues> = {}): StageValues => ({
  isPaid: false,
  name: '',
  percent: '',
  amount: '',
  trigger: 'date',
  due_date: '',
  milestone: '',
  days_after_milestone: '14',
  ...values,
})

const toStageValues = (stage: Stage): StageValues =>
  buildStageValues({
    stageId: stage.id,
    isPaid: stage.status === 'paid',
    name: stage.name,
    percent: stage.percent,
    amount: stage.amount,
    ...(stage.milestone
      ? {
          trigger: 'milestone',
          milestone: stage.milestone,
          days_after_milestone: String(stage.days_after_milestone),
        }
      : { due_date: stage.due_date ?? '' }),
  })

export const buildPlanValues = (today: string, unit?: Unit, plan?: PaymentPlanDetail): PlanValues => ({
  unit: unit ?? null,
  buyer_member: null,
  total_price: plan?.total_price ?? '',
  is_reservation: false,
  split: plan?.stages.some((stage) => stage.is_fixed_amount) ? 'amount' : 'percent',
  stages: plan?.stages.map(toStageValues) ?? [
    buildStageValues({ name: t('sales.stages.defaults.booking'), percent: '10', due_date: today }),
    buildStageValues({ name: t('sales.stages.defaults.structure'), percent: '40' }),
    buildStageValues({ name: t('sales.stages.defaults.handover'), percent: '50' }),
  ],
  ...toLateFeeValues(null),
})

/** A stage whose milestone is not among `milestones` is left for the user to complete. */
export const applyPlanTemplate = (
  template: PlanTemplate,
  milestones: Milestone[],
  today: string,
): StageValues[] =>
  template.stages.map(({ name, percent, days_after_booking, milestone_name, days_after_milestone }) =>
    buildStageValues({
      name,
      percent,
      trigger: milestone_name ? 'milestone' : 'date',
      due_date: days_after_booking === null ? '' : addCalendarDays(today, days_after_booking),
      milestone: milestones.find((milestone) => milestone.name === milestone_name)?.id ?? '',
      days_after_milestone: String(days_after_milestone),
    }),
  )

export const buildStageRequests = ({ stages, split }: PlanValues): StageInputRequest[] =>
  stages.map((stage) => ({
    id: stage.stageId,
    name: stage.name,
    [split]: stage[split],
    ...(stage.trigger === 'date'
      ? { due_date: stage.due_date || null }
      : { milestone: stage.milestone, days_after_milestone: Number(stage.days_after_milestone) }),
  }))

export const calculateRunningTotal = ({ stages, split, total_price }: PlanValues, currency: string) => {
  const actual = sumAmounts(stages.map((stage) => stage[split]).filter(isDecimal))
  const expected = split === 'percent' ? '100' : sumAmounts([total_price].filter(isDecimal))
  const formatValue = (value: string) =>
    split === 'percent' ? formatPercent(value, 4) : formatShortMoney(value, currency)
  return {
    text: t('sales.stages.total', { actual: formatValue(actual), expected: formatValue(expected) }),
    isComplete: actual === expected,
  }
}
