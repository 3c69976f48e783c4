import type { ReactElement } from "react";

import { Chevron, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { ListRow, type ListRowProps } from "./ListRow";

interface LinkRowProps extends Pick<ListRowProps, "title" | "caption" | "isDestructive"> {
  icon: IconName;
  onPress(): void;
}

export function LinkRow({ icon, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} isDestructive={rowProps.isDestructive} />}
      trailing={<Chevron />}
    />
  );
}
