import { SearchScreen } from "@/screens/home/SearchScreen"

export const homeRoutes = {
  Search: () => SearchScreen,
}
