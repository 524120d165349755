import type { FieldValues, Path, UseFormReturn } from "react-hook-form"

/** Sets fields as the owner's edit. After a refused save, rules across fields are checked again. */
export function useFieldChanges<Values extends FieldValues, Output>({
  setValue,
  trigger,
  formState: { isSubmitted },
}: UseFormReturn<Values, unknown, Output>): (fields: Partial<Values>) => void {
  return fields => {
    for (const [name, value] of Object.entries(fields)) {
      setValue(name as Path<Values>, value, { shouldDirty: true })
    }
    if (isSubmitted) void trigger()
  }
}
