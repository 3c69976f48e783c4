import { addFact, type AddFactInput, deleteFact, editFact, type EditFactInput } from "@/services/facts/facts";

import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

export function useAddFact(): ServiceMutation<AddFactInput> {
  return useServiceMutation(addFact, { errorDisplay: "inline" });
}

export function useEditFact(): ServiceMutation<EditFactInput> {
  return useServiceMutation(editFact, { errorDisplay: "inline" });
}

export function useDeleteFact(): ServiceMutation<string> {
  return useServiceMutation(deleteFact);
}

/** A deleted id is never reused, so this adds a copy. */
export function useRestoreFact(): ServiceMutation<AddFactInput> {
  return useServiceMutation(addFact);
}
