import { VaultScreen } from "@/screens/vault/VaultScreen"

export const vaultRoutes = {
  Vault: () => VaultScreen,
}
