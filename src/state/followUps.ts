import {
  addFollowUp,
  type AddFollowUpInput,
  deleteFollowUp,
  updateFollowUp,
  type UpdateFollowUpInput,
} from "@/services/followUps/followUps";

import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

export function useAddFollowUp(): ServiceMutation<AddFollowUpInput> {
  return useServiceMutation(addFollowUp, { errorDisplay: "inline" });
}

export function useEditFollowUp(): ServiceMutation<UpdateFollowUpInput> {
  return useServiceMutation(updateFollowUp, { errorDisplay: "inline" });
}

export function useSetFollowUpDone(): ServiceMutation<Pick<UpdateFollowUpInput, "id" | "done">> {
  return useServiceMutation(updateFollowUp);
}

export function useDeleteFollowUp(): ServiceMutation<string> {
  return useServiceMutation(deleteFollowUp);
}

/** A deleted id is never reused, so this adds a copy. */
export function useRestoreFollowUp(): ServiceMutation<AddFollowUpInput> {
  return useServiceMutation(addFollowUp);
}
