import { useWindowDimensions } from "react-native"

const ROOMY_HEIGHT = 740

/** Whether a PIN pad at full size would push its last row out of view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < ROOMY_HEIGHT
}
