import { useNavigation } from "@react-navigation/native"
import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import List from "lucide-react-native/icons/list"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"

import { askToChoose } from "@/components/sheets/askToChoose"
import { showMenu } from "@/components/sheets/showMenu"
import { IconBadge } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Row } from "@/components/ui/Row"
import { useLedger } from "@/hooks/finance/useLedger"
import { useCommit } from "@/hooks/useCommit"
import { useRecordStore } from "@/hooks/useRecords"
import {
  categoriesOfType,
  categoryUses,
  deleteCategory,
  isCategoryInUse,
  setCategoryHidden,
} from "@/lib/finance/categories"
import type { Category } from "@/lib/records/schemas/finance"
import { countOf } from "@/lib/text"

import { categoryIcon, categoryOption } from "../categoryIcons"

export function CategoryRow({ category }: { category: Category }): ReactElement {
  const { id, name, type, hue, hidden, builtIn } = category
  const navigation = useNavigation()
  const commit = useCommit()
  const store = useRecordStore()
  const ledger = useLedger()
  const icon = categoryIcon(category.icon)
  const uses = categoryUses(ledger.transactions).get(id)
  const edit = (): void => navigation.navigate("CategoryForm", { id, type })

  async function remove(): Promise<void> {
    let heirId: string | undefined
    if (isCategoryInUse(store.records(), id)) {
      heirId = await askToChoose({
        title: `Delete ${name}`,
        message: "Which category should take its entries, bills and budgets?",
        options: categoriesOfType(ledger.categories, type)
          .filter(other => other.id !== id)
          .map(categoryOption),
      })
      if (!heirId) return
    }
    await commit(deleteCategory(id, heirId), { undo: "Category deleted" })
  }

  const openMenu = (): Promise<void> =>
    showMenu({
      title: name,
      icon,
      hue,
      items: [
        { label: "Edit", icon: Pencil, onPress: edit },
        {
          label: "See entries",
          icon: List,
          onPress: () => navigation.navigate("Entries", { filter: { categoryIds: [id] } }),
        },
        {
          label: hidden ? "Show" : "Hide",
          icon: hidden ? Eye : EyeOff,
          onPress: () =>
            commit(setCategoryHidden(id, !hidden), {
              undo: `${name} ${hidden ? "shown" : "hidden"}`,
            }),
        },
        !builtIn && { label: "Delete", icon: Trash, isDestructive: true, onPress: remove },
      ],
    })

  return (
    <Row
      title={name}
      detail={uses ? countOf(uses, "entry", "entries") : undefined}
      leading={<IconBadge icon={icon} hue={hidden ? "slate" : hue} />}
      control={
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${name}`}
          color="muted-foreground"
          onPress={openMenu}
        />
      }
      onPress={edit}
    />
  )
}
