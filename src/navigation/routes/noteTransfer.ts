import { NoteTransferScreen } from "@/screens/noteTransfer/NoteTransferScreen"

export const noteTransferRoutes = {
  NoteTransfer: () => NoteTransferScreen,
}
