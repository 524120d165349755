import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { View } from "react-native"

import { SheetBody } from "@/components/sheets/SheetBody"
import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import { openSheet } from "@/hooks/sheets"
import { countOf } from "@/lib/text"
import type { AddedFiles } from "@/lib/vault/add"

/** Names each file that wasn't added, with its reason. */
export function showRefusals({ added, refused }: AddedFiles): void {
  void openSheet(close => (
    <SheetBody
      icon={TriangleAlert}
      hue="amber"
      title={`${countOf(refused.length, "file wasn’t", "files weren’t")} added`}
      message={added.length > 0 ? `${countOf(added.length, "other was", "others were")}.` : ""}
    >
      {refused.map(({ name, reason }, index) => (
        <View key={index} className="rounded-xl bg-muted px-3 py-2">
          <Text numberOfLines={2} className="font-medium">
            {name}
          </Text>
          <Text variant="caption">{reason}</Text>
        </View>
      ))}
      <Button label="OK" onPress={close} />
    </SheetBody>
  ))
}
