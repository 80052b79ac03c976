export const lightColors = {
  appBar: '#0D63C9',
  onAppBar: '#FFFFFF',
  primary: '#0D63C9',
  onPrimary: '#FFFFFF',
  background: '#F4F6F9',
  surface: '#FFFFFF',
  text: '#101828',
  textSecondary: '#5B6779',
  divider: '#E4E8EE',
  outline: '#8792A2',
  inverseSurface: '#344054',
  onInverseSurface: '#FFFFFF',
  scrim: 'rgba(16, 24, 40, 0.45)',
  shadow: 'rgba(16, 24, 40, 0.22)',

  success: '#11703F',
  successFill: '#DDF4E6',
  warning: '#9A4A00',
  warningFill: '#FDEBD3',
  danger: '#B42318',
  dangerFill: '#FDE4E1',
  info: '#0B55AD',
  infoFill: '#E0ECFB',
  neutral: '#475467',
  neutralFill: '#EAEDF2',

  chartPaid: '#1F9D5B',
  chartDue: '#F2A23A',
  chartOverdue: '#E0483B',
  chartForecast: '#9CC2F2',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

/** A status colour. Its text is `colors[tone]` and its background `colors[`${tone}Fill`]`. */
export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral'

export const darkColors: Colors = {
  ...lightColors,
  appBar: '#141C29',
  primary: '#6FAEFF',
  onPrimary: '#06213F',
  background: '#0B111A',
  surface: '#141C29',
  text: '#F0F3F8',
  textSecondary: '#9AA7B9',
  divider: '#253043',
  outline: '#66758C',
  scrim: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.5)',

  success: '#6BD79A',
  successFill: '#12301F',
  warning: '#F9BE6E',
  warningFill: '#3A2710',
  danger: '#FF9A90',
  dangerFill: '#3F1A18',
  info: '#8FC0FF',
  infoFill: '#132A48',
  neutral: '#B4BFCE',
  neutralFill: '#212B3B',

  chartForecast: '#3D6DAA',
}
