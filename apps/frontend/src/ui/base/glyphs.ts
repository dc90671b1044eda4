import type { Icon } from "phosphor-react-native";
import { ArrowBendUpLeftIcon } from "phosphor-react-native/src/icons/ArrowBendUpLeft";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { AtIcon } from "phosphor-react-native/src/icons/At";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { ChecksIcon } from "phosphor-react-native/src/icons/Checks";
import { CodeIcon } from "phosphor-react-native/src/icons/Code";
import { DotsSixVerticalIcon } from "phosphor-react-native/src/icons/DotsSixVertical";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { DotsThreeVerticalIcon } from "phosphor-react-native/src/icons/DotsThreeVertical";
import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { LinkBreakIcon } from "phosphor-react-native/src/icons/LinkBreak";
import { ListIcon } from "phosphor-react-native/src/icons/List";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { XIcon } from "phosphor-react-native/src/icons/X";

/** Signs made of strokes. Filled, Phosphor cuts most of them out of a square. */
export const STROKE_GLYPHS = new Set<Icon>([
  ArrowClockwiseIcon,
  ArrowDownIcon,
  ArrowLeftIcon,
  ArrowRightIcon,
  ArrowUpIcon,
  ArrowsClockwiseIcon,
  AtIcon,
  CaretDownIcon,
  CaretLeftIcon,
  CaretRightIcon,
  CaretUpIcon,
  CheckIcon,
  ChecksIcon,
  CodeIcon,
  DotsSixVerticalIcon,
  DotsThreeIcon,
  DotsThreeVerticalIcon,
  HashIcon,
  LinkIcon,
  LinkBreakIcon,
  ListIcon,
  MagnifyingGlassIcon,
  MinusIcon,
  PlusIcon,
  ProhibitIcon,
  XIcon,
]);

/** These point along the line of reading, so they turn round with it. */
export const DIRECTED_GLYPHS = new Set<Icon>([
  ArrowBendUpLeftIcon,
  ArrowLeftIcon,
  ArrowRightIcon,
  CaretLeftIcon,
  CaretRightIcon,
  PaperPlaneRightIcon,
  SignOutIcon,
]);
