import { useRef, type ReactNode } from "react"

import type { IconGlyph } from "components/Icon/Icon"
import { ListRow } from "components/ListRow/ListRow"
import { Sheet, type SheetProps } from "components/Sheet/Sheet"

type SheetAction = {
  label: string
  description?: string
  icon: IconGlyph
  isDestructive?: boolean
  isDisabled?: boolean
  onPress: () => void
}

type ActionSheetProps = Pick<SheetProps, "isOpen" | "onClose" | "title"> & {
  /** Falsy entries are left out, for actions that depend on a condition. */
  actions: readonly (SheetAction | false | null | undefined)[]
  /** Shown above the actions. */
  children?: ReactNode
}

/** A menu. The chosen action runs after the sheet has closed, so it can open another sheet. */
export function ActionSheet({ actions, children, ...sheet }: ActionSheetProps) {
  const chosenAction = useRef<SheetAction>(null)
  const visibleActions = actions.filter((action) => !!action)

  function runChosenAction() {
    chosenAction.current?.onPress()
    chosenAction.current = null
  }

  return (
    <Sheet {...sheet} onClosed={runChosenAction}>
      {children}
      {visibleActions.map((action, index) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          isDestructive={action.isDestructive}
          isDisabled={action.isDisabled}
          hasDivider={index < visibleActions.length - 1}
          onPress={() => {
            chosenAction.current = action
            sheet.onClose()
          }}
        />
      ))}
    </Sheet>
  )
}
