const CURRENCIES_BY_DECIMAL_PLACES: [number, string][] = [
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
  [4, 'CLF UYW'],
]

/** Returns the ISO 4217 decimal places, which differ from those of `Intl` for some currencies. */
export const getDecimalPlaces = (currency: string): number =>
  CURRENCIES_BY_DECIMAL_PLACES.find(([, codes]) => codes.includes(currency))?.[0] ?? 2
