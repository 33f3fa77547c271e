import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useRegion } from "hooks/useRegion"
import {
  useUploadContactFileMutation,
  type ContactImportResult,
  type ImportColumnRole,
} from "services/api"
import { getErrorText, toApiError } from "services/api/errors"
import type { PickedFile } from "services/device/files"
import { useServices } from "services/device/ServicesContext"

const maxFileBytes = 10 * 1024 * 1024

type ImportRequest = {
  file: PickedFile
  region: string
  columnRoles?: ImportColumnRole[]
  isPreview: boolean
}

/** The last request that succeeded, with its response. */
export type ImportReport = ImportRequest & { result: ContactImportResult }

/** A failed request keeps the previous report, so the user's choices are not lost. */
export function useContactImport() {
  const { t } = useTranslation()
  const { files } = useServices()
  const defaultRegion = useRegion()
  const [uploadFile, { isLoading }] = useUploadContactFileMutation()
  const [report, setReport] = useState<ImportReport>()
  const [errorText, setErrorText] = useState<string>()

  async function sendRequest({
    file,
    region,
    columnRoles,
    isPreview,
  }: ImportRequest) {
    const request = { file, region, columnRoles, isPreview }
    setErrorText(undefined)
    const { data: result, error } = await uploadFile(request)
    if (result) {
      setReport({ ...request, result })
    } else if (toApiError(error).code === "payload_too_large") {
      setErrorText(t("contacts.import.tooLarge"))
    } else {
      setErrorText(getErrorText(error))
    }
  }

  async function chooseFile() {
    try {
      const file = await files.pickCsvFile()
      if (!file) return
      if ((file.sizeBytes ?? 0) > maxFileBytes) {
        setErrorText(t("contacts.import.tooLarge"))
        return
      }
      setReport(undefined)
      await sendRequest({
        file,
        region: report?.region ?? defaultRegion,
        isPreview: true,
      })
    } catch {
      setErrorText(t("contacts.import.pickFailed"))
    }
  }

  function resendRequest(changes: Partial<ImportRequest>) {
    if (report) void sendRequest({ ...report, ...changes })
  }

  return {
    report,
    errorText,
    isLoading,
    chooseFile,
    setRegion: (region: string) => resendRequest({ region }),
    setColumnRole: (columnIndex: number, role: ImportColumnRole) =>
      resendRequest({
        columnRoles: report?.result.columns.map((column, index) =>
          index === columnIndex ? role : column.role
        ),
      }),
    confirmImport: () => resendRequest({ isPreview: false }),
  }
}

export type ContactImport = ReturnType<typeof useContactImport>
