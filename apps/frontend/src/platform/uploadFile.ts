import { OPAQUE_MIME } from "@bandstand/protocol";
import { File, UploadType } from "expo-file-system";
import type { FileServices } from "../stores/files/device";

/** The system streams it from disk. Expo's fetch would read it into memory first. */
export const uploadFile: FileServices["upload"] = (request) =>
  new File(request.file.uri).upload(request.url, {
    httpMethod: "POST",
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    mimeType: OPAQUE_MIME,
    headers: { authorization: `Bearer ${request.token}` },
    signal: request.signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      request.onProgress(bytesSent / Math.max(1, totalBytes)),
  });
