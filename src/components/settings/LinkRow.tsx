import type { ReactElement } from "react";

import { Icon, type IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ListRow, type ListRowProps } from "../ui/ListRow";

interface LinkRowProps extends Pick<ListRowProps, "title" | "caption" | "isDestructive"> {
  icon: IconName;
  onPress(): void;
}

export function LinkRow({ icon, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} isDestructive={rowProps.isDestructive} />}
      trailing={<Icon name="chevron-forward" color="iconMuted" />}
    />
  );
}
