import type { LocalFile } from "../device";
import type { Survey } from "./edits";
import { surveyJpeg, surveyPng, surveyWebp } from "./images";
import { surveyMp4 } from "./mp4";

const SURVEYS = new Map([
  ["image/jpeg", surveyJpeg],
  ["image/png", surveyPng],
  ["image/apng", surveyPng],
  ["image/webp", surveyWebp],
  ["video/mp4", surveyMp4],
  ["video/x-m4v", surveyMp4],
  ["video/quicktime", surveyMp4],
  ["video/3gpp", surveyMp4],
]);

/**
 * Finds a file's metadata without decoding it, so that an original can be sent
 * without its location when compressing fails or does not help.
 */
export async function survey(file: LocalFile, mime: string): Promise<Survey> {
  const found = await SURVEYS.get(mime)?.(file);
  return found ?? { edits: [], animated: mime === "image/gif" };
}
