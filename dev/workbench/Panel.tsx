import { clsx } from "clsx"
import type { ReactElement } from "react"
import { useStore } from "zustand"

import { groupBy } from "@/lib/lists"

import { ClockFace } from "./ClockFace"
import { commands, knobs, knobValues, setKnob, type Knob } from "./controls"

const FIRST_SECTIONS = ["Data", "Clock", "Phone"]

export function Panel({ isCalled }: { isCalled: boolean }): ReactElement {
  const bySection = groupBy([...commands.values(), ...knobs.values()], control => control.section)
  const sections = [...new Set([...FIRST_SECTIONS, ...bySection.keys()])].filter(Boolean)
  return (
    <aside aria-label="Control panel" className={clsx("panel", isCalled && "is-called")}>
      <h1>Control panel</h1>
      <p>Stands in for the phone. F2 shows or hides it; Escape is Android’s Back.</p>
      {sections.map(section => (
        <section key={section}>
          <h2>{section}</h2>
          {section === "Clock" && <ClockFace />}
          {bySection.get(section)?.map(control =>
            "run" in control ? (
              <button key={control.id} onClick={() => control.run()}>
                {control.label}
              </button>
            ) : (
              <KnobField key={control.id} {...control} />
            )
          )}
        </section>
      ))}
    </aside>
  )
}

function KnobField({ id, label, initial, options }: Knob): ReactElement {
  const value = useStore(knobValues, values => values[id] ?? initial)
  return (
    <label>
      {label}
      {options ? (
        <select value={String(value)} onChange={event => setKnob(id, event.target.value)}>
          {options.map(option => (
            <option key={option}>{option}</option>
          ))}
        </select>
      ) : (
        <input
          type="checkbox"
          checked={value === true}
          onChange={event => setKnob(id, event.target.checked)}
        />
      )}
    </label>
  )
}
