export { blobOf as asUpload } from "./blobFile.web";
