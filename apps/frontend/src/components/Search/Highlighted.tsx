import { createContext, use } from "react";
import { Text, useTheme } from "../../ui";
import { splitByMatches } from "./matches";

/** What is being searched for, as `termsOf` gives it. */
export const SearchTerms = createContext<readonly string[]>([]);

function Match({ text }: { text: string }) {
  const { fill, on } = useTheme().intents.warning;
  return (
    <Text testID="search-match" color={on} style={{ backgroundColor: fill }}>
      {text}
    </Text>
  );
}

/** Goes inside a Text. Outside search results it is just the text. */
export function Highlighted({ text }: { text: string }) {
  const terms = use(SearchTerms);
  if (terms.length === 0) return text;
  return splitByMatches(text, terms).map((run, index) =>
    run.matched ? <Match key={index} text={run.text} /> : run.text,
  );
}
