import {
  WORK_KINDS,
  WORK_STATES,
  type Integration,
  type WorkFilter,
  type WorkState,
} from "@bandstand/protocol";
import { CaretUpDownIcon } from "phosphor-react-native/src/icons/CaretUpDown";
import { useTranslation } from "../../i18n";
import { Chip, Divider, openChoices, Row } from "../../ui";
import { ChipRow } from "../Lists/ChipRow";
import { PROVIDER_MARKS } from "./looks";

interface Props {
  integrations: Integration[];
  value: WorkFilter;
  onChange: (filter: WorkFilter) => void;
}

export function WorkFilters({ integrations, value, onChange }: Props) {
  const { t } = useTranslation("work");
  const keyOf = ({ provider, project }: WorkFilter) => `${provider} ${project}`;
  const sources = new Map(integrations.map((one) => [keyOf(one), one]));

  return (
    <ChipRow label={t("feed.filters")}>
      <Chip
        icon={CaretUpDownIcon}
        intent={value.state && "brand"}
        label={value.state ? t(`states.${value.state}`) : t("feed.anyState")}
        onPress={(anchor) =>
          openChoices<WorkState | undefined>({
            anchor,
            label: t("feed.state"),
            options: [
              { value: undefined, label: t("feed.anyState") },
              ...WORK_STATES.map((state) => ({
                value: state,
                label: t(`states.${state}`),
              })),
            ],
            value: value.state,
            onChange: (state) => onChange({ ...value, state }),
          })
        }
      />
      <Chip
        icon={CaretUpDownIcon}
        intent={value.provider && "brand"}
        label={value.project ?? t("feed.anySource")}
        onPress={(anchor) =>
          openChoices<Integration | undefined>({
            anchor,
            label: t("feed.source"),
            options: [
              { value: undefined, label: t("feed.anySource") },
              ...[...sources.values()].map((source) => ({
                value: source,
                label: source.project,
                icon: PROVIDER_MARKS[source.provider],
              })),
            ],
            value: sources.get(keyOf(value)),
            onChange: (source) =>
              onChange({
                ...value,
                provider: source?.provider,
                project: source?.project,
              }),
          })
        }
      />
      <Row height={24} px={1}>
        <Divider vertical />
      </Row>
      {WORK_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={t(`kinds.${kind}`)}
          selected={kind === value.kind}
          onPress={() =>
            onChange({ ...value, kind: kind === value.kind ? undefined : kind })
          }
        />
      ))}
    </ChipRow>
  );
}
