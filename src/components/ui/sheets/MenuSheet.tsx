import type { ReactElement } from "react";

import { Sheet, type SheetProps } from "./Sheet";
import { ListCard } from "../Card";
import type { IconName } from "../Icon";
import { IconTile } from "../IconTile";
import { ListRow } from "../ListRow";

export interface MenuItem {
  icon: IconName;
  title: string;
  caption?: string;
  isDestructive?: boolean;
  /** Called after the menu's `onClose`, so it can open another sheet. */
  onPress(): void;
}

export function MenuSheet({
  title,
  items,
  onClose,
}: SheetProps & { items: readonly MenuItem[] }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {items.map(({ icon, onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            leading={<IconTile icon={icon} isDestructive={rowProps.isDestructive} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
