import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"

import { calculatorTiles } from "@/components/calculators/calculatorTiles"
import { modules } from "@/components/shell/modules"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"
import { Tile, TileGrid } from "@/components/ui/Tile"
import { calculators } from "@/lib/calculators/catalogue"

export function CalculatorsScreen(): ReactElement {
  const navigation = useNavigation()
  return (
    <Screen title="Calculators" hue={modules.Calculators.hue}>
      <Scroll className="px-4 pt-1">
        <TileGrid>
          {calculators.map(({ id, name }) => (
            <Tile
              key={id}
              label={name}
              {...calculatorTiles[id]}
              onPress={() => navigation.navigate("Calculator", { id })}
            />
          ))}
        </TileGrid>
      </Scroll>
    </Screen>
  )
}
