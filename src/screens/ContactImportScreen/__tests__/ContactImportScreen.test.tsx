import { screen } from "@testing-library/react-native"

import type { ContactImportResult } from "services/api"
import { refuseRequest, type Handler } from "test/support/fakeServer"
import { pressControl } from "test/support/formActions"
import { renderScreen } from "test/support/renderScreen"

const route = "POST /contact-imports"
const preview: ContactImportResult = {
  columns: [
    { header: "Name", sample: "Dana", role: "name" },
    { header: "Desk", sample: "4155550132", role: "phone" },
  ],
  addedCount: 1,
  skippedCount: 1,
  blockedCount: 0,
  addedRows: [
    { row: 2, name: "Dana", phone: "+14155550132", doNotCall: false },
  ],
  skippedRows: [
    {
      row: 3,
      name: "Omar",
      phone: "555",
      doNotCall: false,
      skipReason: "invalid_phone",
    },
  ],
}

async function chooseFile(handler: Handler) {
  const runtime = await renderScreen("ContactImport", {
    handlers: { [route]: handler },
  })
  await pressControl("Choose a CSV file")
  return runtime
}

test("a chosen file is only previewed", async () => {
  const { server } = await chooseFile(preview)

  expect(server.getRequests(route).map(({ params }) => params)).toEqual([
    { region: "US", isPreview: true },
  ])
})

test("a skipped row shows its number and reason", async () => {
  await chooseFile(preview)

  await pressControl("Skipped (1)", "tab")

  expect(screen.getByText("Row 3 · 555")).toBeOnTheScreen()
  expect(screen.getByText(/isn’t a valid number/)).toBeOnTheScreen()
})

test("a changed column role is sent with the import", async () => {
  const { server } = await chooseFile(preview)
  await pressControl("Columns", "tab")
  await pressControl(/^Name/)
  await pressControl("Last name", "radio")

  await pressControl("Import 1 contact")

  expect(server.getRequests(route)[2]?.params).toEqual({
    region: "US",
    isPreview: false,
    columnRoles: "last_name,phone",
  })
})

test("a column problem names its cause and disables the import", async () => {
  await chooseFile({ ...preview, addedCount: 0, problem: "no_phone_column" })

  expect(screen.getByText(/couldn’t find the phone numbers/)).toBeOnTheScreen()
  expect(
    screen.getByRole("button", { name: "Nothing to import" })
  ).toBeDisabled()
})

test("a file with only duplicates can still update the Do not call list", async () => {
  await chooseFile({ ...preview, addedCount: 0, blockedCount: 1 })

  expect(
    screen.getByRole("button", { name: "Update Do not call list" })
  ).toBeEnabled()
})

test("a malformed file names its line", async () => {
  await chooseFile(refuseRequest(422, "import_malformed", { line: 7 }))

  expect(screen.getByText(/Line 7 of this file/)).toBeOnTheScreen()
})

test("a failed import keeps the preview for another attempt", async () => {
  await chooseFile(({ params }) =>
    params.isPreview ? preview : refuseRequest(500, "internal")
  )

  await pressControl("Import 1 contact")

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Import 1 contact" })).toBeEnabled()
})
