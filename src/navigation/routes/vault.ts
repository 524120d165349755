import { TrashScreen } from "@/screens/trash/TrashScreen"
import { VaultScreen } from "@/screens/vault/VaultScreen"

export const vaultRoutes = {
  Vault: () => VaultScreen,
  Trash: () => TrashScreen,
}
