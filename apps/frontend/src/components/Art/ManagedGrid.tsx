import type { Art } from "@bandstand/protocol";
import { useProfile } from "../../contexts/profile";
import { Card, openMenu } from "../../ui";
import { artActions } from "./artForms";
import { ArtGrid } from "./ArtGrid";

/** A server's pictures, each of which opens its menu. */
export function ManagedGrid({ items }: { items: Art[] }) {
  const profile = useProfile();
  if (items.length === 0) return null;
  return (
    <Card p={2}>
      <ArtGrid
        named
        items={items}
        onPress={(art, anchor) =>
          openMenu({
            anchor,
            title: art.name,
            groups: [artActions(profile, art)],
          })
        }
      />
    </Card>
  );
}
