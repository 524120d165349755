import { useNavigation } from "@react-navigation/native"
import { useSyncExternalStore } from "react"

/** The folder that the screen in front is narrowed to. For the drawer, which is outside the stack. */
export function useShownFolderId(): string | undefined {
  const navigation = useNavigation()
  return useSyncExternalStore(
    notify => navigation.addListener("state", notify),
    () => {
      const route = navigation.getState()?.routes.at(-1)
      const params: { folderId?: string } | undefined = route?.params
      return route?.name === "Notes" ? params?.folderId : undefined
    }
  )
}
