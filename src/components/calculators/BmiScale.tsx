import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { useColors } from "@/hooks/useColors"
import { useCountry } from "@/hooks/useRegion"
import { bmiBands, type BmiBand } from "@/lib/calculators/bmi"
import { formatNumber } from "@/lib/money/format"

const LOWEST = 13
const HIGHEST = 45

function placeOf(index: number): `${number}%` {
  return `${Math.max(0, Math.min(100, (100 * (index - LOWEST)) / (HIGHEST - LOWEST)))}%`
}

/** The bands side by side, with a marker at the index. */
export function BmiScale({ index, band }: { index: number; band: BmiBand }): ReactElement {
  const colors = useColors()
  const country = useCountry()
  return (
    <View accessible role="img" aria-label={`On the scale: ${band.name}`} className="h-12 pt-1.5">
      <View className="h-2.5 overflow-hidden rounded-full">
        {bmiBands.map(({ from, hue }) => (
          <View
            key={from}
            className="absolute inset-y-0 right-0 border-muted"
            style={{
              left: placeOf(from),
              borderLeftWidth: from > LOWEST ? 2 : 0,
              backgroundColor: colors[`${hue}-fill`],
            }}
          />
        ))}
      </View>
      <View
        className="absolute top-0 -ml-[11px] size-[22px] rounded-full border-[5px] bg-on-fill"
        style={{ left: placeOf(index), borderColor: colors[`${band.hue}-fill`] }}
      />
      {bmiBands.slice(1).map(({ from }) => (
        <Text
          key={from}
          variant="caption"
          maxFontSizeMultiplier={1.2}
          className="absolute bottom-0 -ml-5 w-10 text-center"
          style={{ left: placeOf(from) }}
        >
          {formatNumber(String(from), country)}
        </Text>
      ))}
    </View>
  )
}
