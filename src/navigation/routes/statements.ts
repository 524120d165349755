export const statementRoutes = {}
