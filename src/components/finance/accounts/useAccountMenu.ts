import { useNavigation } from "@react-navigation/native"
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right"
import Landmark from "lucide-react-native/icons/landmark"
import List from "lucide-react-native/icons/list"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"

import { showMenu } from "@/components/sheets/showMenu"
import { useCommit } from "@/hooks/useCommit"
import { useCountry } from "@/hooks/useRegion"
import { deleteAccount } from "@/lib/finance/accounts"
import { openingBalanceOf, type AccountBalance } from "@/lib/finance/balances"
import { formatMoney } from "@/lib/money/format"

export function useAccountMenu(): (item: AccountBalance) => Promise<void> {
  const navigation = useNavigation()
  const commit = useCommit()
  const country = useCountry()
  return ({ account, balance }) => {
    const { id, name } = account
    return showMenu({
      title: name,
      icon: Landmark,
      details: [
        ["Balance", formatMoney(balance, country)],
        ["Opened with", formatMoney(openingBalanceOf(account), country)],
      ],
      items: [
        {
          label: "Rename or edit",
          icon: Pencil,
          onPress: () => navigation.navigate("AccountForm", { id }),
        },
        {
          label: "See entries",
          icon: List,
          onPress: () => navigation.navigate("Entries", { filter: { accountIds: [id] } }),
        },
        {
          label: "Record a transfer",
          icon: ArrowLeftRight,
          onPress: () =>
            navigation.navigate("TransactionForm", { draft: { type: "transfer", accountId: id } }),
        },
        {
          label: "Delete",
          icon: Trash,
          isDestructive: true,
          onPress: () => commit(deleteAccount(id), { undo: "Account deleted" }),
        },
      ],
    })
  }
}
