/** The list with an id taken out if it is there, and otherwise added. */
export function toggled<Id extends string>(ids: Id[], id: Id): Id[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}
