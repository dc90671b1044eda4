import { foldForSearch } from "@bandstand/protocol";
import type { Person } from "../../stores/people/PeopleStore";

export function matching(people: Person[], query: string): Person[] {
  const wanted = foldForSearch(query.trim());
  return people.filter(({ name, user }) =>
    foldForSearch(`${name} @${user.username}`).includes(wanted),
  );
}
