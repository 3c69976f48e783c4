import { compact } from "es-toolkit";
import type { ReactElement } from "react";

import { describeContactMatch } from "@/domain/contacts/contactText";
import type { ContactMatch } from "@/domain/contacts/matchContacts";
import { joinCaptionParts } from "@/domain/text/formatText";
import { useDateFormatter } from "@/state/dates";

import { Avatar } from "../people/Avatar";
import { CheckMark } from "../ui/Checkbox";
import { ListRow } from "../ui/ListRow";

interface ContactRowProps {
  match: ContactMatch;
  isSelected: boolean;
  onToggle(contactId: string): void;
}

export function ContactRow({ match, isSelected, onToggle }: ContactRowProps): ReactElement {
  const { formatBirthday } = useDateFormatter();
  const { id, name, nickname, birthday, photoUri } = match.contact;
  const details = joinCaptionParts([nickname && `“${nickname}”`, birthday && formatBirthday(birthday)]);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={name}
      titleVariant="rowTitle"
      caption={compact([details, describeContactMatch(match)]).join("\n")}
      leading={<Avatar person={{ id, name }} photoUri={photoUri} size={40} />}
      // The key stops a recycled row from animating the previous contact's mark.
      trailing={<CheckMark key={id} isChecked={isSelected} />}
      onPress={() => onToggle(id)}
    />
  );
}
