import type { Files, PickedFile } from "services/device/files"
import { baseApi } from "./baseApi"
import type { Dependencies } from "./dependencies"
import type {
  ContactImportResult,
  ImportContactsApiArg,
} from "./endpoints.generated"
import {
  apiPathPrefix,
  createAuthorizationHeader,
  type ApiResult,
} from "./httpClient"
import { contactTags, invalidateOnSuccess } from "./tags"

type ContactUpload = Omit<ImportContactsApiArg, "contactImportFile"> & {
  file: PickedFile
}

export const exportFileName = "ringside-export.json"

/** Resolves to the URI of the file. The export never passes through memory. */
async function downloadExport(
  files: Files,
  apiUrl: string,
  accessToken: string
): Promise<ApiResult<string>> {
  try {
    const { status, uri } = await files.downloadFile({
      url: `${apiUrl}${apiPathPrefix}/me/export`,
      headers: createAuthorizationHeader(accessToken),
      fileName: exportFileName,
    })
    if (status === 200) {
      return { data: uri }
    }
    return {
      error: { status, code: status === 401 ? "unauthorized" : "internal" },
    }
  } catch {
    return { error: { code: "offline" } }
  }
}

export const { useUploadContactFileMutation, useShareDataExportMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      uploadContactFile: build.mutation<ContactImportResult, ContactUpload>({
        async queryFn({ file, columnRoles, ...params }, { extra }, _, send) {
          const { files } = (extra as Dependencies).services
          const result = await send({
            url: "/contact-imports",
            method: "POST",
            params: { ...params, columnRoles: columnRoles?.join(",") },
            body: await files.createUploadBody(file),
          })
          return result as ApiResult<ContactImportResult>
        },
        ...invalidateOnSuccess(({ isPreview }: ContactUpload) =>
          isPreview ? [] : contactTags
        ),
      }),

      shareDataExport: build.mutation<null, void>({
        async queryFn(_, context) {
          const { authorizer, services } = context.extra as Dependencies
          const download = await authorizer.sendAuthorized(context, (token) =>
            downloadExport(services.files, services.apiUrl, token)
          )
          if (download.error) {
            return download
          }
          await services.share.shareFile({
            uri: download.data,
            name: exportFileName,
            type: "application/json",
          })
          return { data: null }
        },
      }),
    }),
  })
