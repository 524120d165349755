export const noteTransferRoutes = {}
