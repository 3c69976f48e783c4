import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MissingPersonScreen } from "@/components/personDetail/MissingPersonScreen";
import { PersonDetailScreen } from "@/components/personDetail/PersonDetailScreen";
import { Screen } from "@/components/ui/Screen";
import { usePersonRemoval } from "@/hooks/personDetail/usePersonRemoval";
import { usePersonDetail } from "@/state/personDetail";

export default function PersonDetailRoute(): ReactElement {
  const { personId } = useLocalSearchParams<{ personId: string }>();
  const storedDetail = usePersonDetail(personId);
  const { snapshot, deletePerson, mergePerson } = usePersonRemoval();
  const detail = snapshot ?? storedDetail;

  if (detail === undefined) return <Screen />;
  if (detail === null) return <MissingPersonScreen />;
  return (
    <PersonDetailScreen
      detail={detail}
      onDelete={() => deletePerson(detail)}
      onMerge={(input) => mergePerson(detail, input)}
    />
  );
}
