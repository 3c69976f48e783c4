import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MissingPersonScreen } from "@/components/personDetail/MissingPersonScreen";
import { EditPersonScreen } from "@/components/personForm/EditPersonScreen";
import { Screen } from "@/components/ui/Screen";
import { usePersonDetail } from "@/state/personDetail";

export default function EditPersonRoute(): ReactElement {
  const { personId } = useLocalSearchParams<{ personId: string }>();
  const detail = usePersonDetail(personId);

  if (detail === undefined) return <Screen />;
  return detail ? <EditPersonScreen detail={detail} /> : <MissingPersonScreen />;
}
