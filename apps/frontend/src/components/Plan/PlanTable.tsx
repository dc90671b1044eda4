import {
  ENTITLEMENTS,
  planSchema,
  type Entitlements,
  type Plan,
} from "@bandstand/protocol";
import { formatBytes, formatNumber, t } from "../../i18n";
import { Card, Column, Divider, Row, Text, useTheme } from "../../ui";

const BENEFITS = {
  upload: ({ uploadBytes }) => formatBytes(uploadBytes),
  storage: ({ quotaBytes }) => formatBytes(quotaBytes),
  screen: ({ screenShare }) => t("account:plan.quality", screenShare),
  stickers: ({ stickerPacks }) => formatNumber(stickerPacks),
  ai: ({ ai }) => t(ai ? "account:plan.yes" : "account:plan.no"),
} satisfies Record<string, (plan: Entitlements) => string>;

interface LineProps {
  label: string;
  current: Plan;
  cell: (plan: Plan) => string;
  isHeading?: boolean;
}

function Line({ label, current, cell, isHeading }: LineProps) {
  const { largeText, wide } = useTheme();
  // With large text on a phone, the label gets a line of its own.
  const isStacked = largeText && !wide;
  return (
    <Row role="row" wrap={isStacked} align="stretch">
      <Column
        role={isHeading ? "columnheader" : "rowheader"}
        justify="center"
        width={isStacked ? "100%" : "40%"}
        ps={4}
        pe={2}
        py={3}
      >
        <Text
          variant={isHeading ? "overline" : "small"}
          tone={isHeading ? "muted" : "secondary"}
        >
          {label}
        </Text>
      </Column>
      {planSchema.options.map((plan) => (
        <Column
          key={plan}
          role={isHeading ? "columnheader" : "cell"}
          flex
          center
          px={2}
          py={3}
          tint={plan === current ? "brand" : undefined}
        >
          <Text
            variant={isHeading || plan === current ? "label" : "small"}
            align="center"
          >
            {cell(plan)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** The plans side by side, with the user's own lit. */
export function PlanTable({
  current,
  paidQuotaBytes,
}: {
  current: Plan;
  paidQuotaBytes: number;
}) {
  const plans = {
    ...ENTITLEMENTS,
    paid: { ...ENTITLEMENTS.paid, quotaBytes: paidQuotaBytes },
  };
  return (
    <Card
      role="table"
      tabIndex={0}
      aria-label={t("account:plan.compare")}
      p={0}
      gap={0}
      clip
    >
      <Line
        isHeading
        label={t("account:plan.compare")}
        current={current}
        cell={(plan) => t(`account:plan.names.${plan}`)}
      />
      {(Object.keys(BENEFITS) as (keyof typeof BENEFITS)[]).map((name) => (
        <Column key={name} role="rowgroup">
          <Divider />
          <Line
            label={t(`account:plan.benefits.${name}`)}
            current={current}
            cell={(plan) => BENEFITS[name](plans[plan])}
          />
        </Column>
      ))}
    </Card>
  );
}
