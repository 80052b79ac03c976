import type { RouteTable } from '@/navigation/types'
import MoreScreen from '@/screens/portfolios/MoreScreen'
import NewPortfolioScreen from '@/screens/portfolios/NewPortfolioScreen'
import PortfolioPickerScreen from '@/screens/portfolios/PortfolioPickerScreen'

export type PortfolioParams = {
  PortfolioPicker: undefined
  NewPortfolio: undefined
  More: undefined
}

export const portfolioRoutes: RouteTable<PortfolioParams> = {
  PortfolioPicker: { component: PortfolioPickerScreen, sessionStates: ['user'] },
  NewPortfolio: {
    component: NewPortfolioScreen,
    path: 'portfolios/new',
    presentation: 'form',
    sessionStates: ['user', 'member'],
  },
  More: { component: MoreScreen, path: 'more' },
}
