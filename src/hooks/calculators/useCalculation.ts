import { zodResolver } from "@hookform/resolvers/zod"
import { useEffect, useState } from "react"
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form"
import { AccessibilityInfo } from "react-native"
import type { z } from "zod"

import { useCurrentDay } from "@/hooks/useNow"
import { useCountry } from "@/hooks/useRegion"
import type { Outcome } from "@/lib/calculators/outcome"

interface Calculation<Values extends FieldValues, Result> extends Pick<
  UseFormReturn<Values, unknown, Result>,
  "control" | "setValue"
> {
  values: Values
  /** Null until Calculate is pressed, and again once anything that went into it changes. */
  outcome: Result | null
  calculate(): void
}

/** A calculator's form, whose schema turns what was typed into the result. */
export function useCalculation<Values extends FieldValues, Result extends Outcome>(
  schema: z.ZodType<Result, Values>,
  defaultValues: NoInfer<Values>
): Calculation<Values, Result> {
  const { control, handleSubmit, setValue, clearErrors } = useForm({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
    reValidateMode: "onSubmit",
  })
  const values = useWatch({ control }) as Values
  const inputs = JSON.stringify([values, useCountry().code, useCurrentDay()])
  const [last, setLast] = useState<{ inputs: string; outcome: Result } | null>(null)

  // An error can rest on several fields, so any edit withdraws it until the next Calculate.
  useEffect(() => clearErrors(), [inputs, clearErrors])

  const calculate = handleSubmit(outcome => {
    AccessibilityInfo.announceForAccessibility(
      `${outcome.headline.label}: ${outcome.headline.shown}`
    )
    if (last?.inputs !== inputs) setLast({ inputs, outcome })
  })
  const outcome = last?.inputs === inputs ? last.outcome : null
  return { control, setValue, values, outcome, calculate }
}
