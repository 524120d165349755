import { readdirSync, readFileSync } from "node:fs"

import { AxeBuilder } from "@axe-core/playwright"

import { expect, test } from "../support/browser"
import { tour } from "../support/tour"
import { Guide } from "../support/tour/guide"

const ROUTES = "src/navigation/routes"

async function graveViolations(page) {
  // Sending axe's source costs more than a check, so each page is sent it once.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? "// Loaded" : undefined
  // Legacy mode checks in the page itself, where the default opens another for every run.
  const axe = new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`))
}

for (const { name, routes, isFresh, walk } of tour) {
  test(`axe finds nothing serious in ${name}`, async ({ app, page }) => {
    test.slow()
    await app.set("notificationPermission", "granted")
    if (!isFresh) await app.loadSample()
    const schemes = ["light", "dark"]
    const guide = new Guide(app, async stop => {
      for (const colorScheme of schemes) {
        await page.emulateMedia({ colorScheme })
        await expect(page.locator("html")).toContainClass(colorScheme)
        expect.soft(await graveViolations(page), `${stop}, ${colorScheme}`).toEqual([])
      }
      // The next stop starts in the scheme that is showing.
      schemes.reverse()
    })
    await walk(guide, app)
    const { events } = await app.run("readTelemetry")
    expect(events).toEqual(expect.arrayContaining(routes.map(route => `screen.${route}`)))
  })
}

test("axe reports faults, on a page's later checks too", async ({ app, page }) => {
  expect(await graveViolations(page)).toEqual([])
  await app.button("Search").evaluate(button => button.removeAttribute("aria-label"))
  await app.heading("Welcome to Pocketfold").evaluate(text => (text.style.color = "silver"))
  expect((await graveViolations(page)).join()).toMatch(/^button-name.*color-contrast/s)
})

test("the tour visits every route", () => {
  // Read as text, since importing a route would load React Native.
  const declared = readdirSync(ROUTES).flatMap(
    file => readFileSync(`${ROUTES}/${file}`, "utf8").match(/\w+(?=: \(\) =>)/g) ?? []
  )
  expect(tour.flatMap(leg => leg.routes).sort()).toEqual(declared.sort())
})
