import type { LateFeeRule, LateFeeRuleRequest, LateFeeType } from '@/services/generated/api.schemas'

export interface LateFeeValues {
  late_fee_rule: {
    isEnabled: boolean
    grace_days: string
    type: LateFeeType
    value: string
    cap_percent: string
  }
}

export const toLateFeeValues = (rule: LateFeeRule | null): LateFeeValues => ({
  late_fee_rule: {
    isEnabled: rule !== null,
    grace_days: String(rule?.grace_days ?? 5),
    type: rule?.type ?? 'percent',
    value: rule?.value ?? '',
    cap_percent: rule?.cap_percent ?? '',
  },
})

export const toLateFeeRule = ({ late_fee_rule: rule }: LateFeeValues): LateFeeRuleRequest | null =>
  rule.isEnabled
    ? {
        grace_days: Number(rule.grace_days),
        type: rule.type,
        value: rule.value || '0',
        cap_percent: rule.cap_percent || null,
      }
    : null
