import { createStore } from "zustand/vanilla"

// Stand-ins declare their own controls here. The panel draws them all, and browser tests reach the
// same ones through `window.pocketfold`.

export interface Placement {
  section: string
  label: string
}

export type KnobValue = string | boolean

export interface Knob extends Placement {
  id: string
  initial: KnobValue
  /** The choices of a knob that isn't a switch. */
  options?: readonly string[]
}

export interface Command extends Partial<Placement> {
  id: string
  run(...input: never[]): unknown
}

const STORAGE_KEY = "pocketfold-knobs"

export const knobs = new Map<string, Knob>()
export const commands = new Map<string, Command>()

/** Knobs keep their values across a reload, so a fault can be waiting at launch. */
export const knobValues = createStore<Record<string, KnobValue>>(() =>
  JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}")
)

export function setKnob(id: string, value: KnobValue): void {
  if (!knobs.has(id)) throw new Error(`No knob is named ${id}`)
  knobValues.setState({ [id]: value })
  localStorage.setItem(STORAGE_KEY, JSON.stringify(knobValues.getState()))
}

/** Adds a switch, off at first, and returns its reader. */
export function addSwitch(id: string, placement: Placement): () => boolean {
  knobs.set(id, { id, ...placement, initial: false })
  return () => knobValues.getState()[id] === true
}

/** Adds a choice, at first on its first option, and returns its reader. */
export function addChoice<const Option extends string>(
  id: string,
  placement: Placement,
  options: readonly Option[]
): () => Option {
  knobs.set(id, { id, ...placement, initial: options[0], options })
  return () => options.find(option => option === knobValues.getState()[id]) ?? options[0]
}

/** Adds a command. With a placement it is also a button in the panel. */
export function addCommand(id: string, run: Command["run"], placement?: Placement): void {
  commands.set(id, { id, run, ...placement })
}

export function exposeControls(): void {
  const run = (id: string, ...input: never[]): unknown => {
    const command = commands.get(id)
    if (!command) throw new Error(`No command is named ${id}`)
    return command.run(...input)
  }
  Object.assign(window, { pocketfold: { set: setKnob, run } })
}
