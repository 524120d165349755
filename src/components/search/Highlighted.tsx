import { createContext, useContext, type ReactElement } from "react"
import { Text } from "react-native"

import { highlight } from "@/lib/search/highlight"

/** The folded words being searched for. */
export const TermsContext = createContext<readonly string[]>([])

/** Goes inside a `Text`, whose size it keeps. */
export function Highlighted({ text }: { text: string }): ReactElement {
  const runs = highlight(text, useContext(TermsContext))
  return (
    <>
      {runs.map((run, index) =>
        run.isMatch ? (
          <Text key={index} testID="match" className="bg-amber-wash font-bold text-foreground">
            {run.text}
          </Text>
        ) : (
          run.text
        )
      )}
    </>
  )
}
