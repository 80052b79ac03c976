import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import type { PatchedPortfolioSettingsRequest } from '@/services/generated/api.schemas'
import { getPortfolioSettings, updatePortfolioSettings } from '@/services/generated/portfolios'

export const usePortfolioSettings = (id: string) =>
  useApiQuery(['portfolioSettings', id], (options) => getPortfolioSettings(id, options))

export const useUpdatePortfolioSettings = (id: string) =>
  useApiMutation((body: PatchedPortfolioSettingsRequest, options) =>
    updatePortfolioSettings(id, body, options),
  )
