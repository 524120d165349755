import dayjs from "dayjs"

import { newPinLock, setPin } from "@/lib/locks/pin"
import { newNote } from "@/lib/notes/actions"
import { sealBody } from "@/lib/notes/locking"
import { put } from "@/lib/records/changes"
import type { Folder } from "@/lib/records/schemas/note"
import { newKey } from "@/lib/sealing/keys"

import type { AddSample } from "."
import { TEST_PIN } from "../secrets"
import { QUICK_COST, withQuickStretch } from "./quickStretch"

const FOLDERS: Folder[] = [
  { id: "sample-flat", name: "The flat", hue: "teal" },
  { id: "sample-recipes", name: "Recipes", hue: "amber" },
  { id: "sample-work", name: "Work", hue: "violet" },
]

const NOTES: [hoursAgo: number, title: string, body: string, folderId?: string][] = [
  [
    70,
    "Weekend in the hills",
    "Train leaves at 7:40, platform 3.\nPack the rain shell, a flask and the small camera.",
  ],
  [
    1,
    "Lemon rice",
    "Fry mustard seeds, peanuts and curry leaves. Add turmeric and cold rice, then the juice of one lemon off the heat.",
    "sample-recipes",
  ],
  [
    20,
    "Team catch-up",
    "## Decided\nThe launch moves to the **24th**.\n\n## Next\n- Draft the release notes\n- Check the *pricing* page\n\n> Ship less, and ship it finished.",
    "sample-work",
  ],
  [
    50,
    "Flat measurements",
    "Living room window 142 × 160 cm.\nAlcove 88 cm wide, 35 cm deep.",
    "sample-flat",
  ],
  [
    2,
    "Market list",
    "- [x] Tomatoes\n- [ ] Coriander\n- [ ] Two limes\n- [x] Rye bread\n- [ ] Olive oil",
  ],
  [200, "Gift ideas", "A pour-over kettle, wool socks, tickets for the spring concert."],
  [900, "", "Bike lock is at the north entrance, second rack"],
]

export const addSampleNotes: AddSample = store =>
  store.commit((_, now) => [
    ...FOLDERS.map(folder => put("folders", folder)),
    ...NOTES.map(([hoursAgo, title, body, folderId = null], index) => {
      const written = dayjs(now).subtract(hoursAgo, "hour").toDate()
      return put("notes", newNote(written, { title, body, folderId, pinned: index === 0 }))
    }),
  ])

export const addSampleLockedNote: AddSample = (store, { cryptography }) =>
  store.commit(async (records, now) => {
    const key = await newKey(cryptography)
    const lock = await newPinLock(withQuickStretch(cryptography), key, TEST_PIN)
    const note = newNote(dayjs(now).subtract(4, "day").toDate(), {
      title: "Door codes",
      body: "Building entrance 7391\nGym locker 24, code 0518",
    })
    const body = await sealBody(cryptography, key, note)
    return [
      ...setPin({ ...lock, cost: QUICK_COST }, null)(records, now),
      put("notes", { ...note, body, locked: true }),
    ]
  })
