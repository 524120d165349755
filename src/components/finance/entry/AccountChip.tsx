import Landmark from "lucide-react-native/icons/landmark"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"

import { askToChoose } from "@/components/sheets/askToChoose"
import { Chip } from "@/components/ui/Chip"
import { useLedger } from "@/hooks/finance/useLedger"
import { useCountry } from "@/hooks/useRegion"
import { accountBalances } from "@/lib/finance/balances"
import { formatMoney } from "@/lib/money/format"

import { useQuickCreate } from "./useQuickCreate"

interface Props {
  value: string
  onChange(accountId: string): void
}

export function AccountChip({ value, onChange }: Props): ReactElement {
  const ledger = useLedger()
  const country = useCountry()
  const create = useQuickCreate()
  const name = ledger.accounts.get(value)?.name ?? "Choose an account"

  async function choose(): Promise<void> {
    const options = accountBalances(ledger).map(({ account, balance }) => ({
      value: account.id,
      label: account.name,
      detail: formatMoney(balance, country),
      icon: Landmark,
    }))
    const answer = await askToChoose<string | null>({
      title: "Account",
      current: value,
      options: [...options, { value: null, label: "New account", icon: Plus, hue: "slate" }],
    })
    const id = answer === null ? await create.account() : answer
    if (id) onChange(id)
  }

  return (
    <Chip selected icon={Landmark} label={name} spokenLabel={`Account: ${name}`} onPress={choose} />
  )
}
