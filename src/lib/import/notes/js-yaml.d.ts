declare module "js-yaml" {
  /** Reads every scalar as text. */
  export const FAILSAFE_SCHEMA: object
  export function load(text: string, options: { schema: object }): unknown
  export function dump(value: object, options: { lineWidth: number; forceQuotes: boolean }): string
}
