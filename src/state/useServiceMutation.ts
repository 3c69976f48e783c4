import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { getErrorMessage, UserFacingError } from "@/domain/errors";
import type { Services } from "@/services/startServices";

import { useServices } from "./services";
import { useShowToast } from "./toasts";

export type ServiceMutation<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

export interface ServiceMutationOptions {
  /** `toast` shows a failure by itself. With `inline`, the caller shows it beside the field. */
  errorDisplay?: "toast" | "inline";
}

export function useServiceMutation<Input = void, Result = void>(
  runUseCase: (services: Services, input: Input) => Promise<Result>,
  { errorDisplay = "toast" }: ServiceMutationOptions = {},
): ServiceMutation<Input, Result> {
  const services = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (input: Input) => runUseCase(services, input),
    onError(error) {
      if (!(error instanceof UserFacingError)) services.logger.logError("mutation", error);
      if (errorDisplay === "toast") showToast({ message: getErrorMessage(error), isError: true });
    },
  });
}
