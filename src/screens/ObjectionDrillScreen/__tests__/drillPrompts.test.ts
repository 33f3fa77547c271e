import type { DiscType, Methodology } from "services/api"

import { drillTypes, listDrillPrompts } from "../drillPrompts"

const methodologies: Methodology[] = ["challenger", "spin", "meddic", "general"]
const discTypes: (DiscType | undefined)[] = [undefined, "D", "I", "S", "C"]

const prompts = drillTypes.flatMap((type) =>
  methodologies.flatMap((methodology) =>
    discTypes.flatMap((discType) =>
      listDrillPrompts({
        type,
        methodology,
        contact: { firstName: "Dana", discType },
        recentObjections: [],
      })
    )
  )
)

test.each(drillTypes)("%s has three written prompts", (type) => {
  const actual = listDrillPrompts({
    type,
    methodology: "general",
    recentObjections: [],
  })

  expect(actual).toHaveLength(3)
})

test("every prompt, methodology and DISC type has its own response", () => {
  expect(new Set(prompts.map(({ response }) => response)).size).toBe(240)
})

test("every prompt, methodology and DISC type has its own questions", () => {
  expect(new Set(prompts.map(({ questions }) => questions.join())).size).toBe(
    240
  )
})
