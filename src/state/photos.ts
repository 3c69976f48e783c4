import {
  choosePhoto,
  type ChoosePhotoInput,
  type ChoosePhotoResult,
  removePhoto,
} from "@/services/photos/photos";

import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

export function useChoosePhoto(): ServiceMutation<ChoosePhotoInput, ChoosePhotoResult> {
  return useServiceMutation(choosePhoto);
}

export function useRemovePhoto(): ServiceMutation<string> {
  return useServiceMutation(removePhoto);
}
