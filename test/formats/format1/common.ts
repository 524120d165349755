export const MADE = "2027-02-01T08:15:00.000Z"
export const CHANGED = "2027-03-09T19:30:00.000Z"
export const trash = { deletedAt: "2027-03-06T12:00:00.000Z", daysKept: 4, countedOn: "2027-03-10" }
export const terms = { decimals: 2, categoryId: null, accountId: "bank", toAccountId: null }

export const withUsual = (usual, records) => records.map(record => ({ ...usual, ...record }))
