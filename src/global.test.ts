import { readFileSync } from "node:fs"

import { expect, it } from "vitest"

import { hueNames } from "@/lib/hues"

const css = readFileSync("src/global.css", "utf8")

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

it.each(["light", "dark"])("keeps text at 4.5:1 on every ground in the %s theme", theme => {
  const block = css.split(`@variant ${theme}`)[1].split("}")[0]
  const colors = Object.fromEntries(
    [...block.matchAll(/--color-([\w-]+): (#\w+)/g)].map(match => match.slice(1))
  )
  const greys = ["background", "card", "sidebar", "muted"]
  const pairs = hueNames.flatMap(hue => [
    ["on-fill", `${hue}-fill`],
    ["foreground", "thumb"],
    ...["foreground", "muted-foreground", `${hue}-ink`].flatMap(text =>
      [...greys, `${hue}-wash`].map(ground => [text, ground])
    ),
  ])
  const tooFaint = pairs.filter(pair => {
    const [darker, lighter] = pair
      .map(token => luminance(colors[token]) + 0.05)
      .sort((a, b) => a - b)
    return lighter / darker < 4.5
  })
  expect(tooFaint).toEqual([])
})
