// What the fixtures of format 1 hold, as today's app must see it. Locked notes and documents are
// given in plain text, without their keys.

import { CHANGED, MADE, terms, trash, withUsual } from "./common"
import { reminders, tasks } from "./plans"

const notes = withUsual(
  {
    pinned: false,
    locked: false,
    createdAt: MADE,
    updatedAt: CHANGED,
    folderId: null,
    trash: null,
  },
  [
    {
      id: "packing",
      title: "Packing 🧳",
      body: '- [x] Passport\n- [ ] "Café" map \\ नक्शा',
      pinned: true,
      folderId: "trips",
    },
    { id: "diary", title: "Diary", body: "The spare key is under the blue pot. 🔑", locked: true },
    { id: "meter", title: "Old flat", body: "Meter 4471", trash, importKey: "96klsy1ecqmyk" },
  ]
)

const vaultDocs = withUsual(
  {
    extension: ".txt",
    mimeType: "text/plain",
    addedAt: MADE,
    expiresOn: null,
    trash: null,
    hasPassword: false,
  },
  [
    {
      id: "passport",
      name: "Passport",
      content: "Passport X0000000\n",
      sizeBytes: 18,
      expiresOn: "2031-06-01",
      hasPassword: true,
    },
    {
      id: "receipt",
      name: "Reçu",
      extension: "",
      mimeType: "application/octet-stream",
      content: "\x00\xff\r\n\x80 paid",
      sizeBytes: 10,
    },
    {
      id: "permit",
      name: "Permit.txt",
      content: "",
      sizeBytes: 0,
      expiresOn: "2027-09-30",
      trash,
      heldReminder: {
        title: "Renew the permit",
        kind: "personal",
        firstAt: "2027-08-31T09:00",
        repeat: "monthly",
        anchor: { day: "2027-01-31", daysBefore: 0 },
      },
    },
  ]
)

const transactions = withUsual(terms, [
  {
    id: "pay",
    type: "income",
    amountMinor: 9_250_050,
    categoryId: "salary",
    date: "2027-01-31",
    note: "Salary",
    importKey: "+7v2plvisdf00ko9git",
  },
  {
    id: "vet",
    type: "expense",
    amountMinor: 4500,
    decimals: 0,
    categoryId: "pets",
    accountId: "cash",
    date: "2027-02-14",
    note: "Vet",
  },
  {
    id: "rent@2027-03-05",
    type: "expense",
    amountMinor: 1_800_000,
    categoryId: "housing",
    date: "2027-03-05",
    note: "Rent",
  },
  {
    id: "atm",
    type: "transfer",
    amountMinor: 200_000,
    toAccountId: "cash",
    date: "2027-03-08",
    note: "",
  },
])

const settings = {
  countryCode: "IN",
  currencyCode: "INR",
  currencyDecimals: 2,
  theme: "dark",
  hasPin: true,
  appLock: true,
  biometric: true,
  vaultSort: "name",
  analyticsEnabled: false,
  lastBackupAt: "2027-02-20T18:00:00.000Z",
  changedSince: "2027-02-21T07:45:00.000Z",
  backupPutOffAt: CHANGED,
  taxSlabs: [
    { from: "0", upTo: "400000", rate: "0" },
    { from: "400000", upTo: null, rate: "12.5" },
  ],
  angleUnit: "rad",
  recentResults: [{ expression: "sin(1)", angle: "rad", result: "0.841470984808" }],
  lastAnswer: { value: "0.8414709848078965066525", error: -22 },
}

export const format1 = {
  notes,
  folders: [{ id: "trips", name: "Trips", hue: "teal" }],
  tasks,
  reminders,
  vaultDocs,
  attachments: [
    { id: "on-note", ownerId: "packing", docId: "passport" },
    { id: "on-task", ownerId: "report", docId: "permit" },
    { id: "on-entry", ownerId: "vet", docId: "receipt" },
  ],
  accounts: [
    { id: "cash", name: "Cash", openingBalance: 0, decimals: 2 },
    { id: "bank", name: "Bank", openingBalance: -125_500, decimals: 3 },
  ],
  categories: withUsual({ type: "expense", builtIn: true, hidden: false }, [
    { id: "housing", name: "Housing", icon: "house", hue: "violet" },
    { id: "travel", name: "Travel", icon: "plane", hue: "teal", hidden: true },
    { id: "salary", name: "Salary", type: "income", icon: "briefcase", hue: "green" },
    { id: "pets", name: "Pets", builtIn: false, icon: "tag", hue: "amber" },
  ]),
  transactions,
  budgets: withUsual({ decimals: 2 }, [
    { id: "overall", month: "2027-01", categoryId: null, limitMinor: 5_000_000 },
    { id: "pets-limit", month: "2027-02", categoryId: "pets", limitMinor: 500_000 },
    { id: "pets-ended", month: "2027-03", categoryId: "pets", limitMinor: 0 },
  ]),
  settings,
}

/** Where the note and the entry with an `importKey` came from. Both have been edited since. */
export const importedInFormat1 = {
  note: ["Old flat.txt", "Meter 4417"],
  statement: "Date,Description,Amount\n2027-01-15,ACME PAYROLL,92000.00",
}
