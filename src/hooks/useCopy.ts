import { showNotice } from "@/hooks/notices"
import { useAttempt } from "@/hooks/useAttempt"
import { useServices } from "@/hooks/useServices"

export function useCopy(): (text: string) => void {
  const { sharing } = useServices()
  const attempt = useAttempt()
  return async text => {
    if (await attempt(() => sharing.copyText(text), "Couldn’t copy. Try again."))
      showNotice("Copied")
  }
}
