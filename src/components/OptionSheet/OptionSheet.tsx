import Check from "lucide-react-native/icons/check"

import { Icon } from "components/Icon/Icon"
import { ListRow } from "components/ListRow/ListRow"
import { Sheet, type SheetProps } from "components/Sheet/Sheet"

type OptionSheetProps<Value> = Pick<
  SheetProps,
  "isOpen" | "onClose" | "title"
> & {
  options: readonly { value: Value; label: string; description?: string }[]
  value: Value | undefined
  onSelect: (value: Value) => void
}

/** Chooses one value, then closes. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheet
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheet}>
      {options.map((option, index) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          trailing={
            option.value === value && <Icon glyph={Check} color="accent" />
          }
          hasDivider={index < options.length - 1}
          onPress={() => {
            sheet.onClose()
            onSelect(option.value)
          }}
        />
      ))}
    </Sheet>
  )
}
