import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { signIn } from "../support/fixtures";
import { REPOSITORY } from "../support/host";
import { test } from "./fixtures";
import { Visitor } from "./Visitor";

const FOLDER = join(REPOSITORY, "docs/images");

/** By theme, the screens of the tour to photograph. */
const SHOTS = {
  pc: { Lamplight: ["channel"], Matinee: ["board"] },
  phone: { Lamplight: ["server", "group"], Matinee: ["forum", "calendar"] },
};

test("the README's pictures are taken", async ({
  tour: { url, cast, screens },
  newDevice,
}, { project }) => {
  test.slow();
  const paths = Object.assign({}, ...Object.values(screens));
  const page = await newDevice({
    baseURL: url,
    deviceScaleFactor: 1.5,
    reducedMotion: "reduce",
    serviceWorkers: "block",
  });
  await page.goto(paths.dm);
  await signIn(page, cast.ada.login);
  const ada = new Visitor(page);
  await ada.unlockMessages();

  await mkdir(FOLDER, { recursive: true });
  for (const [theme, names] of Object.entries(SHOTS[project.name])) {
    await ada.go(paths["settings appearance"]);
    await ada.press(theme);
    for (const name of names) {
      await ada.go(paths[name]);
      await sharp(await page.screenshot())
        .webp({ quality: 80, smartSubsample: true })
        .toFile(join(FOLDER, `${project.name}-${name}.webp`));
    }
  }
});
