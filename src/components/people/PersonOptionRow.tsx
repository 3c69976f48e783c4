import type { ReactElement } from "react";

import { formatPersonCaption, type PersonSummary } from "@/domain/people/personSummary";
import { useDateFormatter } from "@/state/dates";

import { Avatar } from "./Avatar";
import { ListRow, type ListRowProps } from "../ui/ListRow";

interface PersonOptionRowProps extends Pick<ListRowProps, "onPress" | "trailing" | "role" | "aria-checked"> {
  person: PersonSummary;
}

/** A person in a picker, with what tells two people of the same name apart. */
export function PersonOptionRow({ person, ...rowProps }: PersonOptionRowProps): ReactElement {
  const formatter = useDateFormatter();
  return (
    <ListRow
      title={person.name}
      titleVariant="rowTitle"
      caption={formatPersonCaption(person, formatter)}
      leading={<Avatar person={person} size={40} />}
      {...rowProps}
    />
  );
}
