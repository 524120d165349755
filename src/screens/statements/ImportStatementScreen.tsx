import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import type { ReactElement } from "react"

import { modules } from "@/components/shell/modules"
import { Preview } from "@/components/statements/Preview"
import { useStatementFile } from "@/components/statements/useStatementFile"
import { Banner } from "@/components/ui/Banner"
import { EmptyState } from "@/components/ui/EmptyState"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"

export function ImportStatementScreen(): ReactElement {
  const { file, problem, pick, answer } = useStatementFile()
  return (
    <Screen title="Import statement" hue={modules.Finance.hue}>
      {file ? (
        <Preview file={file} onAnswer={answer} />
      ) : (
        <Scroll className="px-4 pt-1">
          {problem !== null && <Banner title="That file can’t be imported" message={problem} />}
          <EmptyState
            icon={FileSpreadsheet}
            title="Bring in your history"
            message="Download a CSV file from your bank or expense app. You see every row before it is added, and the file stays on this phone."
          >
            <RaisedButton label="Choose a file" onPress={pick} />
          </EmptyState>
        </Scroll>
      )}
    </Screen>
  )
}
