import { expect, it } from "vitest"

import { entry, ownCategory } from "../../../test/support/finance"
import { openTestStore, putAll } from "../../../test/support/records"
import { axisStep, sliceAt, toSlices } from "./analysis"
import { builtInCategories } from "./builtIn"
import { deleteCategory, offeredCategories, saveCategory, setCategoryHidden } from "./categories"
import { categoriesThatFit } from "./chipLayout"

it("offers the most used first, and no hidden one", async () => {
  const { store } = await openTestStore()
  const uses = ["travel", "health", "travel", "food"]
  await store.commit(
    putAll(
      "transactions",
      uses.map(categoryId => entry({ categoryId }))
    )
  )
  await store.commit(setCategoryHidden("food", true))
  const offered = offeredCategories(store.records(), "expense").map(({ id }) => id)
  expect(offered.slice(0, 3)).toEqual(["travel", "health", "groceries"])
})

it("deletes a category in use only into another of its type", async () => {
  const { store } = await openTestStore()
  await store.commit(saveCategory(ownCategory("Pets")))
  await store.commit(putAll("transactions", [entry({ categoryId: "pets" })]))
  for (const heir of [undefined, "pets", "salary"])
    await expect(store.commit(deleteCategory("pets", heir))).rejects.toThrow("Choose another")
  await expect(store.commit(deleteCategory("food", "pets"))).rejects.toThrow("only be hidden")
})

it("keeps the chosen category among the chips", () => {
  const chosen = builtInCategories[9]
  const shown = categoriesThatFit(builtInCategories, chosen, { width: 358, fontScale: 1 })
  expect(shown.map(({ id }) => id)).toEqual([
    "food",
    "groceries",
    "transport",
    "shopping",
    "travel",
  ])
})

const equalParts = count => Array.from({ length: count }, () => ({ hue: "slate", amount: 5n }))

it.each([1, 9, 10, 30])("gives %i categories slices of different hues", count => {
  const slices = toSlices(equalParts(count))
  expect(new Set(slices.map(slice => slice.hue)).size).toBe(Math.min(count, 9))
  expect(slices.flatMap(slice => slice.parts)).toHaveLength(count)
})

it("finds the slice under a finger", () => {
  const slices = toSlices(equalParts(4))
  expect(sliceAt(slices, 1, -1)).toBe(slices[0])
  expect(sliceAt(slices, -1, 1)).toBe(slices[2])
  expect(sliceAt(slices, -1, -1)).toBe(slices[3])
})

it("picks round steps for an axis", () => {
  expect([0, 3852.8, 4000, 4001].map(highest => axisStep(highest, 4))).toEqual([
    1, 1000, 1000, 1500,
  ])
})
