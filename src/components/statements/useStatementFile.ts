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
import { suggestTarget, type Target } from "@/lib/import/ledger/target"
import { takePickedFile } from "@/lib/import/pickedFile"
import { STATEMENT_SIZE } from "@/lib/import/statement/limits"
import type { ReportProgress } from "@/lib/progress"

export interface StatementFile {
  name: string
  bytes: Uint8Array
  answers: Answers
  source: Source
  suggested: Target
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
  const country = useCountry()
  const { decimals } = country
  const [file, setFile] = useState<StatementFile | null>(null)
  const [problem, setProblem] = useState<string | null>(null)
  const attemptPick = useAttempt(setProblem)
  const attempt = useAttempt()

  async function read(
    name: string,
    bytes: Uint8Array,
    answers: Answers,
    report?: ReportProgress
  ): Promise<void> {
    const source = await openStatement(bytes, { ...answers, decimals, country, report })
    await preparePayees(store.records().transactions)
    setFile({ name, bytes, answers, source, suggested: suggestTarget(store.records(), source) })
  }

  async function pick(): Promise<void> {
    const [picked] = await filePicker.pickFiles({ multiple: false })
    if (!picked) return
    setProblem(null)
    await withProgress("Reading the statement", async report =>
      read(picked.name, await takePickedFile(files, picked, STATEMENT_SIZE), {}, report)
    )
  }

  async function answer(added: Answers): Promise<void> {
    if (!file) return
    const again = (report?: ReportProgress): Promise<void> =>
      read(file.name, file.bytes, { ...file.answers, ...added }, report)
    const isInstant = file.bytes.length < INSTANT_BYTES
    await (isInstant ? again() : withProgress("Reading the statement", again))
  }

  return {
    file,
    problem,
    pick: useSingleRun(() => attemptPick(pick, UNREADABLE)),
    answer: useSingleRun((added: Answers) => attempt(() => answer(added), UNREADABLE)),
  }
}
