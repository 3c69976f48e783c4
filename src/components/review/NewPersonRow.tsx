import type { ReactElement } from "react";

import { Chevron } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

export function NewPersonRow({ caption, onPress }: { caption: string; onPress(): void }): ReactElement {
  return (
    <ListRow
      title="New person"
      titleVariant="rowTitle"
      caption={caption}
      leading={<IconTile icon="person-add-outline" diameter={40} />}
      trailing={<Chevron />}
      onPress={onPress}
    />
  );
}
