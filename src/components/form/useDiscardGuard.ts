import { askToConfirm } from "@/components/sheets/askToConfirm"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"

/** Asks before a changed form is left. The returned function leaves without asking. */
export function useDiscardGuard(isDirty: boolean): () => void {
  return useLeaveGuard(isDirty, () =>
    askToConfirm({
      title: "Discard changes?",
      message: "What you entered here hasn’t been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    })
  )
}
