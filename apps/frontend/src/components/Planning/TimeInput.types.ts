export interface TimeInputProps {
  mode: "date" | "time";
  /** Spoken. */
  label: string;
  /** "2027-03-27" or "19:00", in no time zone. Empty while it is half typed. */
  value: string;
  onChange: (value: string) => void;
  invalid: boolean;
}
