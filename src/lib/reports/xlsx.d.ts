declare module "xlsx/dist/xlsx.mini.min.js" {
  export * from "xlsx"
}
