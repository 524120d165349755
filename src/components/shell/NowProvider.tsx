import { useEffect, useState, type ReactElement, type ReactNode } from "react"

import { NowContext, TodayContext } from "@/hooks/useNow"
import { useServices } from "@/hooks/useServices"
import { dayOf, MINUTE_MS } from "@/lib/dates/days"

export function NowProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices()
  const [now, setNow] = useState(() => clock.now())

  useEffect(() => clock.onJump(() => setNow(clock.now())), [clock])
  useEffect(() => {
    const timer = setTimeout(() => setNow(clock.now()), MINUTE_MS - (now.getTime() % MINUTE_MS))
    return () => clearTimeout(timer)
  }, [clock, now])

  return (
    <NowContext value={now}>
      <TodayContext value={dayOf(now)}>{children}</TodayContext>
    </NowContext>
  )
}
