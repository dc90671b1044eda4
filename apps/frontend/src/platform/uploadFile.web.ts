import type { FileServices } from "../stores/files/device";
import { blobOf } from "./blobFile.web";

/** Unlike fetch, XMLHttpRequest reports how much has gone. */
export const uploadFile: FileServices["upload"] = ({
  url,
  token,
  file,
  signal,
  onProgress,
}) =>
  new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open("POST", url);
    request.setRequestHeader("authorization", `Bearer ${token}`);
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(loaded / total);
    request.onloadend = () => {
      const { status, responseText: body } = request;
      if (status === 0) reject(new Error("The upload got no answer."));
      else resolve({ status, body });
    };
    signal.addEventListener("abort", () => request.abort());

    const form = new FormData();
    form.append("file", blobOf(file), "file");
    request.send(form);
  });
