import { useNavigation } from "@react-navigation/native"
import Landmark from "lucide-react-native/icons/landmark"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"

import { useAccountMenu } from "@/components/finance/accounts/useAccountMenu"
import { Figure } from "@/components/finance/Figure"
import { modules } from "@/components/shell/modules"
import { Amount } from "@/components/ui/Amount"
import { Card } from "@/components/ui/Card"
import { IconBadge } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { useLedger } from "@/hooks/finance/useLedger"
import { accountBalances } from "@/lib/finance/balances"
import { sumOf } from "@/lib/money/amount"
import { countOf } from "@/lib/text"

export function AccountsScreen(): ReactElement {
  const navigation = useNavigation()
  const openMenu = useAccountMenu()
  const balances = accountBalances(useLedger())
  const add = (): void => navigation.navigate("AccountForm", {})
  return (
    <Screen
      title="Accounts"
      hue={modules.Finance.hue}
      mainAction={{ label: "New account", icon: Plus, onPress: add }}
    >
      <Scroll>
        <Card className="mx-4 mt-1">
          <Figure
            testID="total"
            label="Total balance"
            value={sumOf(balances, item => item.balance)}
            variant="display"
          />
        </Card>
        <SectionHeading title={countOf(balances.length, "account")} />
        {balances.map(item => (
          <Row
            key={item.account.id}
            title={item.account.name}
            leading={<IconBadge icon={Landmark} />}
            trailing={
              <Amount
                value={item.balance}
                className={item.balance < 0 ? "text-red-ink" : undefined}
              />
            }
            onPress={() => openMenu(item)}
          />
        ))}
      </Scroll>
    </Screen>
  )
}
