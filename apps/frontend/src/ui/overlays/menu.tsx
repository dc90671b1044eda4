import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { Fragment, use, type ReactNode } from "react";
import { t } from "../../i18n";
import { Column } from "../base/Box";
import { Icon, type Glyph } from "../base/Icon";
import { Dense } from "../layout/density";
import { Divider } from "../layout/Divider";
import { ListGroup } from "../layout/ListGroup";
import { ListRow } from "../layout/ListRow";
import {
  openSheet,
  type PageOptions,
  type Sheet,
  type SheetOptions,
} from "./sheets";
import { attempt } from "./toast";

const MENU_WIDTH_PT = 272;

export type MenuItem = {
  label: string;
  description?: string;
  icon?: Glyph;
  danger?: boolean;
  /** Shows a tick in the icon's place. */
  checked?: boolean;
} & ({ onPress: () => unknown } | { page: PageOptions });

/** Falsy items and empty groups are left out: `[canPin && { ... }]`. */
type Groups = readonly (readonly (MenuItem | false | null | undefined)[])[];

interface MenuOptions extends Pick<
  SheetOptions,
  "title" | "subtitle" | "label" | "anchor" | "width" | "onClose"
> {
  groups: Groups;
  header?: (sheet: Sheet) => ReactNode;
}

function MenuRow({ item, sheet }: { item: MenuItem; sheet: Sheet }) {
  const glyph = item.checked ? CheckIcon : item.icon;
  const tone = item.checked ? "brand" : "muted";
  const choose = () => {
    if ("page" in item) {
      sheet.push(item.page);
      return;
    }
    sheet.close();
    // The menu gives the focus back first, so that the action can move it.
    setTimeout(() => void attempt(item.onPress), 0);
  };
  return (
    <ListRow
      role="menuitem"
      title={item.label}
      description={item.description}
      danger={item.danger}
      selected={item.checked}
      fill={undefined}
      trailing={
        glyph ? (
          <Icon glyph={glyph} tone={item.danger ? "danger" : tone} />
        ) : null
      }
      onPress={choose}
    />
  );
}

function Menu({ groups, sheet }: { groups: Groups; sheet: Sheet }) {
  const dense = use(Dense);
  const shown = groups
    .map((group) => group.filter((item) => !!item))
    .filter((group) => group.length > 0);
  return (
    <Column role="menu" gap={dense ? 1 : 4}>
      {shown.map((group, index) => (
        <Fragment key={index}>
          {dense && index > 0 && <Divider />}
          <ListGroup>
            {group.map((item, position) => (
              <MenuRow key={position} item={item} sheet={sheet} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Column>
  );
}

export function openMenu({ groups, header, ...options }: MenuOptions): Sheet {
  return openSheet({
    label: t("menu"),
    dense: true,
    width: options.anchor && MENU_WIDTH_PT,
    ...options,
    content: (sheet) => (
      <>
        {header?.(sheet)}
        <Menu groups={groups} sheet={sheet} />
      </>
    ),
  });
}
