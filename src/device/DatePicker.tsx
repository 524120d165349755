import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import type { ReactElement } from "react"
import { Platform } from "react-native"

import { fromPickerInstant, PICKER_ZONE, toPickerInstant } from "@/lib/dates/picker"
import type { DatePickerProps } from "@/lib/services/datePicker"

/** Android's picker is a dialog; that of iOS sits inline. */
export function DatePicker({
  mode,
  value,
  accentColor,
  theme,
  onChange,
  onConfirm,
  renderOpener,
}: DatePickerProps): ReactElement {
  const shared = { mode, value: toPickerInstant(mode, value), timeZoneName: PICKER_ZONE }
  if (Platform.OS === "android") {
    return renderOpener(() =>
      DateTimePickerAndroid.open({
        ...shared,
        onValueChange: (_, picked) => onConfirm(fromPickerInstant(mode, picked)),
      })
    )
  }
  return (
    <DateTimePicker
      {...shared}
      display={mode === "date" ? "inline" : "spinner"}
      accentColor={accentColor}
      themeVariant={theme}
      style={{ alignSelf: "center" }}
      onValueChange={(_, picked) => onChange(fromPickerInstant(mode, picked))}
    />
  )
}
