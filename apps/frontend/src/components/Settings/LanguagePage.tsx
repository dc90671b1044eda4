import { ListGroup, RadioRow } from "../../ui";
import { SettingsPage } from "./SettingsPage";
import { useLanguageChoice } from "./useLanguageChoice";

export function LanguagePage() {
  const { label, options, value, onChange } = useLanguageChoice();
  return (
    <SettingsPage>
      <ListGroup role="radiogroup" label={label}>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.label}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
    </SettingsPage>
  );
}
