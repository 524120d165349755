export const MAX_EXPRESSION_LENGTH = 2000
export const MAX_RECENT_RESULTS = 20
export const MAX_TAX_SLABS = 20
