export type PickedFile = { uri: string; name: string; sizeBytes?: number }

export type Download = {
  url: string
  headers: Record<string, string>
  fileName: string
}

export type Files = {
  /** Resolves to null when the user cancels. */
  pickCsvFile(): Promise<PickedFile | null>
  /** Returns a multipart body whose field `file` holds the unchanged bytes. */
  createUploadBody(file: PickedFile): Promise<FormData>
  /** Streams a response to the cache directory. Rejects on a network error. */
  downloadFile(download: Download): Promise<{ status: number; uri: string }>
  /** Deletes a downloaded file, if it exists. */
  deleteDownload(fileName: string): Promise<void>
}
