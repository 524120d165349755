import Landmark from "lucide-react-native/icons/landmark"
import Plus from "lucide-react-native/icons/plus"

import { useQuickCreate } from "@/components/finance/entry/useQuickCreate"
import { askToChoose, type Option } from "@/components/sheets/askToChoose"
import { useRecords } from "@/hooks/useRecords"

interface Question {
  title: string
  current?: string
  exceptId?: string
  /** Offered above the accounts. */
  first?: Option<string>[]
}

/** Asks for an account, which can be a new one. Undefined if the owner backs out. */
export function useAccountChoice(): (question: Question) => Promise<string | undefined> {
  const accounts = useRecords(records => records.accounts)
  const create = useQuickCreate()
  return async ({ title, current, exceptId, first = [] }) => {
    const options = accounts
      .all()
      .filter(({ id }) => id !== exceptId)
      .map(({ id, name }) => ({ value: id, label: name, icon: Landmark }))
    const answer = await askToChoose<string | null>({
      title,
      current,
      options: [
        ...first,
        ...options,
        { value: null, label: "New account", icon: Plus, hue: "slate" },
      ],
    })
    return answer === null ? create.account() : answer
  }
}
