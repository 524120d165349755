import { useEffect, useState, type ReactElement } from "react"

import { clock } from "../standIns/clock"

export function ClockFace(): ReactElement {
  const [now, setNow] = useState(clock.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 1000)
    return () => clearInterval(timer)
  }, [])
  useEffect(() => clock.onJump(() => setNow(clock.now())), [])
  return <p>{now.toLocaleString()}</p>
}
