import type { ReactNode } from "react";
import { Card, Column, Logo, Screen, Text, useTheme } from "../../ui";
import { DocumentTitle } from "../Shell/DocumentTitle";
import { Bunting } from "./Bunting";

const FRAME_WIDTH_PT = 480;

interface Props {
  title: string;
  subtitle?: string;
  /** Stands above the title. */
  top?: ReactNode;
  /** Stands under the card. */
  below?: ReactNode;
  children?: ReactNode;
}

/** The one card that greets people before they are in: sign-in, sign-up and invites. */
export function AuthFrame({ title, subtitle, top, below, children }: Props) {
  const { wide, largeText } = useTheme();
  const narrowPadding = largeText ? 4 : 5;
  return (
    <Screen scroll center level="page" maxWidth={FRAME_WIDTH_PT}>
      <DocumentTitle parts={[title]} />
      <Column align="center" pb={1}>
        <Logo size={44} wordmark />
      </Column>
      <Card role="main" level="surface" radius="xl" shadow clip p={0} gap={0}>
        <Bunting />
        <Column p={wide ? 8 : narrowPadding} pt={4} gap={4}>
          {top}
          <Column gap={1} pb={1}>
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="small" tone="muted" align="center">
                {subtitle}
              </Text>
            )}
          </Column>
          {children}
        </Column>
      </Card>
      {below}
    </Screen>
  );
}
