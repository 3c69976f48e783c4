import type { ReactElement } from "react";

import { CheckMark } from "./Checkbox";
import { ListRow, type ListRowProps } from "./ListRow";

interface ChoiceRowProps extends Pick<ListRowProps, "title" | "caption" | "leading"> {
  role?: "radio" | "checkbox";
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceRow({ role = "radio", isSelected, ...rowProps }: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={<CheckMark isChecked={isSelected} />}
    />
  );
}
