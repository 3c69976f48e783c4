import type { ReactElement } from "react";

import type { PersonSummary } from "@/domain/people/personSummary";
import { joinCaptionParts } from "@/domain/text/formatText";
import { useDateFormatter } from "@/state/dates";

import { Avatar } from "./Avatar";
import { ListRow, type ListRowProps } from "../ui/ListRow";

interface PersonOptionRowProps extends Pick<ListRowProps, "onPress" | "trailing" | "role" | "aria-checked"> {
  person: PersonSummary;
}

/** A person in a picker, with what tells two people of the same name apart. */
export function PersonOptionRow({ person, ...rowProps }: PersonOptionRowProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const lastNote = person.lastNoteDate ? `Last note ${formatDate(person.lastNoteDate)}` : "No notes yet";
  return (
    <ListRow
      title={person.name}
      titleVariant="rowTitle"
      caption={joinCaptionParts([person.howWeMet, lastNote])}
      leading={<Avatar person={person} size={40} />}
      {...rowProps}
    />
  );
}
