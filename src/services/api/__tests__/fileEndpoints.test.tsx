import { fireEvent, screen } from "@testing-library/react-native"
import { Button } from "react-native"

import { useShareDataExportMutation } from "services/api"
import { advanceTime, renderComponent } from "test/support/renderScreen"

function ExportButton() {
  const [shareExport] = useShareDataExportMutation()
  return <Button title="Export" onPress={() => shareExport()} />
}

async function pressExport() {
  fireEvent.press(screen.getByText("Export"))
  await advanceTime()
}

test("an export with an expired token is downloaded again with the refreshed token", async () => {
  const { services } = await renderComponent(<ExportButton />, {
    handlers: {
      "POST /auth/refresh": {
        accessToken: "access-2",
        refreshToken: "refresh-2",
      },
    },
  })
  services.files.downloadFile.mockResolvedValueOnce({ status: 401 })

  await pressExport()

  expect(services.files.downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ headers: { Authorization: "Bearer access-2" } })
  )
})

test("the body of a failed export is not shared", async () => {
  const { services } = await renderComponent(<ExportButton />)
  services.files.downloadFile.mockResolvedValue({ status: 500 })

  await pressExport()

  expect(services.share.shareFile).not.toHaveBeenCalled()
})
