import "./workbench.css"

import { clsx } from "clsx"
import { useEffect, useState, type ReactElement, type ReactNode } from "react"
import { useStore } from "zustand"

import { addSwitch, knobValues } from "./controls"
import { Panel } from "./Panel"
import { SystemCards } from "./SystemCards"

const wantsFullWidth = addSwitch("fullWidth", { section: "Phone", label: "Full width" })

/** Frames the app as a phone beside the control panel. A narrow window shows the app alone. */
export function Workbench({ children }: { children?: ReactNode }): ReactElement {
  const isFullWidth = useStore(knobValues, wantsFullWidth)
  const [isPanelCalled, setIsPanelCalled] = useState(false)

  useEffect(() => {
    const toggle = (event: KeyboardEvent): void => {
      if (event.key === "F2") setIsPanelCalled(isCalled => !isCalled)
    }
    window.addEventListener("keydown", toggle, true)
    return () => window.removeEventListener("keydown", toggle, true)
  }, [])

  return (
    <div className={clsx("workbench", !isFullWidth && "is-framed")}>
      <main className="phone">
        {children}
        <SystemCards />
      </main>
      <Panel isCalled={isPanelCalled} />
    </div>
  )
}
