import type { ReactElement } from "react"
import { View } from "react-native"

import { FieldError } from "@/components/form/Field"
import { Text } from "@/components/ui/Text"
import { useCountry } from "@/hooks/useRegion"
import { formatResult, plainResult, type Readout } from "@/lib/calculators/scientific/readout"

import { ResultFigure } from "../ResultFigure"

interface Props {
  readout: Readout
  isCalculated: boolean
}

/** The result or its error. Both are quiet until Calculate, and a half-typed expression shows neither. */
export function ReadoutLine({ readout, isCalculated }: Props): ReactElement {
  const country = useCountry()
  return (
    <View className="min-h-12 justify-center">
      {readout.kind === "result" ? (
        <ResultFigure
          shown={formatResult(readout.result, country)}
          copied={plainResult(readout.result, country)}
          className={isCalculated ? undefined : "font-medium text-muted-foreground"}
        />
      ) : isCalculated ? (
        <FieldError message={readout.message} />
      ) : (
        readout.kind === "refused" && <Text variant="caption">{readout.message}</Text>
      )}
    </View>
  )
}
