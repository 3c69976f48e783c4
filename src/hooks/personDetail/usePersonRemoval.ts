import { router } from "expo-router";
import { useState } from "react";

import { getGivenName } from "@/domain/people/names";
import type { PersonDetail } from "@/domain/people/personDetail";
import { navigateBack } from "@/hooks/navigation";
import type { MergePeopleInput } from "@/services/people/mergePeople";
import { useDeletePerson, useMergePeople } from "@/state/personDetail";
import { useShowToast } from "@/state/toasts";

interface PersonRemoval {
  /** The person as they were before a running or finished removal, for the screen to show until it closes. */
  snapshot: PersonDetail | null;
  deletePerson(detail: PersonDetail): void;
  /** Rejects when the merge fails. */
  mergePerson(detail: PersonDetail, input: MergePeopleInput): Promise<void>;
}

/** The two actions that can remove the person on screen. Both navigate away when they succeed. */
export function usePersonRemoval(): PersonRemoval {
  const deletion = useDeletePerson();
  const merge = useMergePeople();
  const showToast = useShowToast();
  const [snapshot, setSnapshot] = useState<PersonDetail | null>(null);

  function deletePerson(detail: PersonDetail): void {
    setSnapshot(detail);
    deletion.mutate(detail.person.id, {
      onError: () => setSnapshot(null),
      onSuccess() {
        navigateBack();
        showToast({ message: `Deleted ${getGivenName(detail.person.name)}` });
      },
    });
  }

  async function mergePerson(detail: PersonDetail, input: MergePeopleInput): Promise<void> {
    setSnapshot(detail);
    const mergedId = await merge.mutateAsync(input, { onError: () => setSnapshot(null) });
    router.replace(`/people/${mergedId}`);
    showToast({ message: "Merged into one person" });
  }

  return { snapshot, deletePerson, mergePerson };
}
