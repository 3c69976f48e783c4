import { useQueryClient } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from "react";

import type { CalendarDate } from "@/domain/dates/calendarDate";
import { createDateFormatter, type DateFormatter } from "@/domain/dates/dateFormatter";
import type { LocaleInfo } from "@/services/interfaces/system";
import { getToday, type ServiceContext } from "@/services/serviceContext";

import { useServices } from "./services";
import { useRequiredContext } from "./useRequiredContext";

const DATE_CHECK_INTERVAL_MS = 30_000;

const DatesContext = createContext<{ today: CalendarDate; formatter: DateFormatter } | null>(null);

function readDateInputs(context: ServiceContext): LocaleInfo & { today: CalendarDate } {
  return { ...context.localization.getLocaleInfo(), today: getToday(context) };
}

/** Re-renders its consumers and refetches every query after midnight, and after a change of locale. */
export function DatesProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const [inputs, setInputs] = useState(() => readDateInputs(services));

  useEffect(() => {
    function refreshInputs(): void {
      const nextInputs = readDateInputs(services);
      if (isEqual(nextInputs, inputs)) return;
      setInputs(nextInputs);
      void queryClient.invalidateQueries();
    }
    const interval = setInterval(refreshInputs, DATE_CHECK_INTERVAL_MS);
    const unsubscribe = services.appLifecycle.subscribe(refreshInputs);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [services, queryClient, inputs]);

  const value = useMemo(
    () => ({
      today: inputs.today,
      formatter: createDateFormatter(inputs.locale, inputs.uses24HourClock, inputs.today),
    }),
    [inputs],
  );
  return <DatesContext value={value}>{children}</DatesContext>;
}

export function useToday(): CalendarDate {
  return useRequiredContext(DatesContext, "DatesProvider").today;
}

export function useDateFormatter(): DateFormatter {
  return useRequiredContext(DatesContext, "DatesProvider").formatter;
}
