import { createContext, use, type ComponentProps, type ReactNode } from "react";
import { Header, Screen, useIsWide } from "../../ui";

type Heading = ComponentProps<typeof Header>;

export const PageHeading = createContext<Heading>({ title: "" });

interface Props extends Partial<
  Pick<Heading, "title" | "subtitle" | "onBack" | "actions">
> {
  /** False when the content is a list that scrolls itself. */
  scroll?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** One page of a `SettingsFrame`, which supplies its title and its way out. */
export function SettingsPage({
  scroll = true,
  footer,
  children,
  ...heading
}: Props) {
  const wide = useIsWide();
  return (
    <Screen
      scroll={scroll}
      edges={wide ? [] : undefined}
      header={<Header {...use(PageHeading)} {...heading} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
