import { skipToken, useQuery } from "@tanstack/react-query";

import type { PersonDetail } from "@/domain/people/personDetail";
import type { PersonFormValues } from "@/domain/people/personForm";
import { deletePerson } from "@/services/people/deletePerson";
import { mergePeople, type MergePeopleInput } from "@/services/people/mergePeople";
import { getPersonDetail } from "@/services/people/personDetail";
import {
  createPerson,
  editPerson,
  type EditPersonInput,
  updatePerson,
  type UpdatePersonInput,
} from "@/services/people/savePerson";

import { useServices } from "./services";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

/** Returns null when the person does not exist, and undefined while loading or without `personId`. */
export function usePersonDetail(personId: string | null): PersonDetail | null | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ["personDetail", personId],
    queryFn: personId === null ? skipToken : () => getPersonDetail(services, personId),
  }).data;
}

export function useCreatePerson(): ServiceMutation<PersonFormValues, string> {
  return useServiceMutation(createPerson, { errorDisplay: "inline" });
}

export function useEditPerson(): ServiceMutation<EditPersonInput> {
  return useServiceMutation(editPerson, { errorDisplay: "inline" });
}

export function useSaveBirthday(): ServiceMutation<Pick<UpdatePersonInput, "personId" | "birthday">> {
  return useServiceMutation(updatePerson, { errorDisplay: "inline" });
}

export function useUpdatePerson(): ServiceMutation<UpdatePersonInput> {
  return useServiceMutation(updatePerson);
}

export function useMergePeople(): ServiceMutation<MergePeopleInput, string> {
  return useServiceMutation(mergePeople, { errorDisplay: "inline" });
}

export function useDeletePerson(): ServiceMutation<string> {
  return useServiceMutation(deletePerson);
}
