import { useState } from "react"

import { withProgress } from "@/components/sheets/withProgress"
import { useAttempt } from "@/hooks/useAttempt"
import { useRecordStore } from "@/hooks/useRecords"
import { useCountry } from "@/hooks/useRegion"
import { useServices } from "@/hooks/useServices"
import { useSingleRun } from "@/hooks/useSingleRun"
import { preparePayees } from "@/lib/finance/payees"
import type { Answers } from "@/lib/import/ledger/questions"
import { openStatement, type Source } from "@/lib/import/ledger/source"
import { takePickedFile } from "@/lib/import/pickedFile"
import { STATEMENT_SIZE } from "@/lib/import/statement/limits"
import type { ReportProgress } from "@/lib/progress"

export interface StatementFile {
  name: string
  bytes: Uint8Array
  answers: Answers
  source: Source
}

interface Reading {
  file: StatementFile | null
  /** Why the last file picked couldn't be read. */
  problem: string | null
  pick(): void
  /** Reads the file again with these answers added. */
  answer(answers: Answers): void
}

// A smaller file is read again before a progress sheet could slide in.
const INSTANT_BYTES = 100_000
const UNREADABLE = "The file couldn’t be read. Download it again, then try once more."

export function useStatementFile(): Reading {
  const { files, filePicker } = useServices()
  const store = useRecordStore()
  const { decimals } = useCountry()
  const [file, setFile] = useState<StatementFile | null>(null)
  const [problem, setProblem] = useState<string | null>(null)
  const attemptPick = useAttempt(setProblem)
  const attempt = useAttempt()

  async function pick(): Promise<void> {
    const [picked] = await filePicker.pickFiles({ multiple: false })
    if (!picked) return
    setProblem(null)
    await withProgress("Reading the statement", async report => {
      const bytes = await takePickedFile(files, picked, STATEMENT_SIZE)
      const source = await openStatement(bytes, { decimals, report })
      await preparePayees(store.records().transactions)
      setFile({ name: picked.name, bytes, answers: {}, source })
    })
  }

  async function answer(added: Answers): Promise<void> {
    if (!file) return
    const answers = { ...file.answers, ...added }
    const read = (report?: ReportProgress): Promise<Source> =>
      openStatement(file.bytes, { ...answers, decimals, report })
    const isInstant = file.bytes.length < INSTANT_BYTES
    const source = await (isInstant ? read() : withProgress("Reading the statement", read))
    setFile({ ...file, answers, source })
  }

  return {
    file,
    problem,
    pick: useSingleRun(() => attemptPick(pick, UNREADABLE)),
    answer: useSingleRun((added: Answers) => attempt(() => answer(added), UNREADABLE)),
  }
}
