import AlarmClock from "lucide-react-native/icons/alarm-clock"
import BellOff from "lucide-react-native/icons/bell-off"
import type { ReactElement } from "react"
import { useStore } from "zustand"

import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { usePlanner } from "@/hooks/reminders/usePlanner"
import { useAttempt } from "@/hooks/useAttempt"
import { useServices } from "@/hooks/useServices"

import { deliveryAdvice } from "./deliveryAdvice"

interface Props {
  /** Also warns of reminders that will come, but perhaps late. */
  withLateness?: boolean
  className?: string
}

/** Says why reminders won't arrive, and leads to the cure. */
export function DeliveryBanner({ withLateness, className }: Props): ReactElement | null {
  const { notifications } = useServices()
  const attempt = useAttempt()
  const planner = usePlanner()
  const problem = useStore(planner.problem)
  const isLate = problem === "inexact"
  if (!problem || (isLate && !withLateness)) return null

  const { button, ...words } = deliveryAdvice[problem]
  const cure = (): Promise<void> =>
    problem === "unasked"
      ? planner.askForPermission()
      : notifications.openSettings(isLate ? "alarms" : "notifications")
  return (
    <Banner {...words} icon={isLate ? AlarmClock : BellOff} className={className}>
      <Button
        variant="ghost"
        label={button}
        onPress={() => attempt(cure, "Couldn’t open the phone’s settings.")}
      />
    </Banner>
  )
}
