import type { ComponentProps, ReactNode } from "react";
import { Column } from "../../ui";
import { SettingsPage } from "../Settings/SettingsPage";

/** As wide as the pages that scroll by themselves. */
export const PAGE_WIDTH_PT = 720;

interface Props extends ComponentProps<typeof SettingsPage> {
  /** A search field or filters, which stay above the list. */
  controls?: ReactNode;
}

/** A settings page whose content is one long list. */
export function ListPage({ controls, children, ...page }: Props) {
  return (
    <SettingsPage scroll={false} {...page}>
      <Column flex width="100%" maxWidth={PAGE_WIDTH_PT} self="center">
        {!!controls && (
          <Column px={4} pt={4} pb={2} gap={3}>
            {controls}
          </Column>
        )}
        {children}
      </Column>
    </SettingsPage>
  );
}
