import { useState, type ReactElement } from "react"
import { View } from "react-native"

import { askToChoose } from "@/components/sheets/askToChoose"
import { SheetBody } from "@/components/sheets/SheetBody"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { Row } from "@/components/ui/Row"
import { Text } from "@/components/ui/Text"
import { openSheet, type CloseSheet } from "@/hooks/sheets"
import { missingRole, roleLabels, withRole } from "@/lib/import/ledger/columnRoles"
import { columnName, type Answers } from "@/lib/import/ledger/questions"
import type { ColumnRole, StatementColumn } from "@/lib/import/statement/types"

const ROLE_OPTIONS = Object.entries(roleLabels).map(([role, label]) => ({
  value: role as ColumnRole,
  label,
}))

/** Lets the owner say what each column holds. Other columns make earlier answers void. */
export async function askForColumns(
  columns: StatementColumn[],
  onAnswer: (answers: Answers) => void
): Promise<void> {
  const roles = await openSheet<ColumnRole[]>(close => <Columns columns={columns} close={close} />)
  if (!roles) return
  const isSame = columns.every(({ role }, index) => role === roles[index])
  onAnswer(
    isSame ? { roles } : { roles, positiveIs: undefined, currency: undefined, acceptsGaps: false }
  )
}

interface Props {
  columns: StatementColumn[]
  close: CloseSheet<ColumnRole[]>
}

function Columns({ columns, close }: Props): ReactElement {
  const [roles, setRoles] = useState(columns.map(column => column.role))
  const missing = missingRole(roles)

  async function choose(index: number): Promise<void> {
    const role = await askToChoose({
      title: columnName(columns, index),
      message: columns[index].samples.join(" · "),
      options: ROLE_OPTIONS,
      current: roles[index],
    })
    if (role) setRoles(withRole(roles, index, role))
  }

  return (
    <SheetBody title="Columns" message="Tap a column to say what it holds." onClose={close}>
      <View className="-mx-4 border-t border-border">
        {columns.map(({ samples }, index) => (
          <Row
            key={index}
            title={columnName(columns, index)}
            detail={samples.join(" · ") || "Empty"}
            trailing={
              <Text
                variant="label"
                className={roles[index] === "ignore" ? "text-muted-foreground" : "text-green-ink"}
              >
                {roleLabels[roles[index]]}
              </Text>
            }
            onPress={() => choose(index)}
          />
        ))}
      </View>
      {missing !== null && (
        <Text role="alert" variant="caption" className="text-red-ink">
          {missing}
        </Text>
      )}
      <RaisedButton
        label="Use these columns"
        disabled={missing !== null}
        onPress={() => close(roles)}
      />
    </SheetBody>
  )
}
