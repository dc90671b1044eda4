import { afterEach, expect, jest, test } from "@jest/globals";
import dayjs from "dayjs";
import arabicDates from "dayjs/locale/ar";
import { I18nManager } from "react-native";
import {
  deviceLanguage,
  formatBytes,
  formatDay,
  formatDuration,
  formatMessageTime,
  i18n,
  LANGUAGES,
  setLanguage,
  t,
} from ".";

let mockRegion;
jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "tlh", regionCode: mockRegion },
    { languageTag: "ar-EG" },
  ],
}));

LANGUAGES.unshift({
  code: "ar",
  name: "العربية",
  load: async () => ({
    words: { common: { back: "رجوع" } },
    dates: arabicDates,
  }),
});

afterEach(() => setLanguage("en"));

test("the device's first known language brings its words, dates and direction", async () => {
  const mirror = jest.spyOn(I18nManager, "forceRTL");
  expect(deviceLanguage()).toBe("ar");
  await setLanguage(null);
  expect(t("back")).toBe("رجوع");
  expect(formatDay("2020-08-16T12:00")).toContain("أغسطس");
  expect(mirror).toHaveBeenLastCalledWith(true);
});

test("the last choice of language wins", async () => {
  const slow = jest.spyOn(LANGUAGES[0], "load");
  let arrive;
  slow.mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)));
  const first = setLanguage("ar");
  await setLanguage("en");
  arrive({ words: {}, dates: arabicDates });
  await first;
  expect(i18n.language).toBe("en");
});

test("nearby days are named, and others dated", () => {
  const lastNight = dayjs().subtract(1, "day").hour(23).minute(59).toDate();
  expect(formatMessageTime(lastNight)).toMatch(/^Yesterday at 11:59\sPM$/);
  expect(formatDay(Date.now())).toBe("Today");
  expect(formatMessageTime("2020-08-16T20:02")).toMatch(
    /^Aug 16, 2020, 8:02\sPM$/,
  );
});

test("sizes and durations use the largest unit that fits", () => {
  expect([0, 1536, 25 * 2 ** 20, 2 ** 31].map(formatBytes)).toEqual([
    "0 B",
    "1.5 KB",
    "25 MB",
    "2 GB",
  ]);
  expect([7.9, 300, 3723].map(formatDuration)).toEqual([
    "0:07",
    "5:00",
    "1:02:03",
  ]);
});

test("in Britain, a message's time is on the 24-hour clock, after the day and month", () => {
  mockRegion = "GB";
  // The device's settings are read again after a while.
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 60_000);
  expect(formatMessageTime("2020-08-16T20:02")).toBe("16 Aug 2020, 20:02");
});
