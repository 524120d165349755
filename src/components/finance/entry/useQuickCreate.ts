import { askForText } from "@/components/sheets/askForText"
import { useRecordStore } from "@/hooks/useRecords"
import { useCountry } from "@/hooks/useRegion"
import { saveAccount } from "@/lib/finance/accounts"
import { blankCategory, saveCategory } from "@/lib/finance/categories"
import { newId } from "@/lib/ids"
import type { Action } from "@/lib/records/changes"
import type { Category } from "@/lib/records/schemas/finance"

/** Each resolves to the new record's id, or to undefined if the owner backs out. */
interface QuickCreate {
  account(): Promise<string | undefined>
  category(type: Category["type"]): Promise<string | undefined>
}

/** Makes an account or a category from a name alone, without leaving the entry. */
export function useQuickCreate(): QuickCreate {
  const store = useRecordStore()
  const { decimals } = useCountry()

  async function create(
    title: string,
    save: (id: string, name: string) => Action
  ): Promise<string | undefined> {
    const id = newId()
    const isMade = await askForText({
      title,
      box: { label: "Name" },
      confirmLabel: "Create",
      submit: name => store.commit(save(id, name)),
    })
    return isMade ? id : undefined
  }

  return {
    account: () =>
      create("New account", (id, name) => saveAccount({ id, name, openingBalance: 0, decimals })),
    category: type =>
      create("New category", (id, name) =>
        saveCategory({ ...blankCategory(store.records().categories, id, type), name })
      ),
  }
}
