import { deleteFolder, saveFolder } from "@/lib/folders/actions"
import { moveNote, setNotePinned } from "@/lib/notes/actions"
import { createNoteDraft } from "@/lib/notes/draft"

import { enterPin } from "./locks"
import { committing, deleting, isKept } from "./step"

export const NEW_NOTE = { kind: "note", locked: false, pinned: false, folder: null, trash: null }

/** Its first word is in no other text. Some are long enough to push notes on to another page. */
export function newBody({ dice, newName }, length = dice.chance(0.06) ? 45_000 : 20) {
  return `${newName("Zq")}z "é😀\\\n${"-".repeat(length)}.`
}

/** Types into the editor, and leaves it. */
async function type(app, id, text, { pin = null, startIn = null }) {
  const { store, locks, services } = app
  let failure
  const commit = action =>
    store.commit(action).then(
      () => true,
      error => !(failure = error)
    )
  const draft = createNoteDraft(id, { ...services, store, locks, commit }, startIn)
  if (pin) await draft.reveal(await enterPin(app, pin))
  draft.edit(text)
  if (!(await draft.flush())) throw failure
}

export const noteSteps = {
  addNote(world) {
    const [title, body, folder] = [world.newName("note"), newBody(world), world.perhaps("folder")]
    return {
      run: app => type(app, title, { title, body }, { startIn: world.idOf(folder) }),
      expect: model => model.set(title, { ...NEW_NOTE, body, folder }),
    }
  },
  editNote(world) {
    const note = world.any("note", isKept)
    if (!note) return
    const body = newBody(world)
    const pin = note.locked && world.model.get("settings").pin
    return {
      run: app => type(app, world.idOf(note.name), { body }, { pin }),
      expect: model => model.set(note.name, { body }),
    }
  },
  togglePinned({ any, idOf }) {
    const { name, pinned } = any("note", isKept) ?? {}
    if (!name) return
    return committing(setNotePinned(idOf(name), !pinned), model =>
      model.set(name, { pinned: !pinned })
    )
  },
  moveNote({ any, perhaps, idOf }) {
    const folder = perhaps("folder")
    const note = any("note", it => isKept(it) && it.folder !== folder)
    if (!note) return
    return committing(moveNote(idOf(note.name), idOf(folder)), model =>
      model.set(note.name, { folder })
    )
  },
  addFolder({ newName }) {
    const name = newName("folder")
    return committing(saveFolder({ id: name, name, hue: "teal" }), model =>
      model.set(name, { kind: "folder" })
    )
  },
  deleteFolder: world => deleting(world, deleteFolder, "folder"),
}
