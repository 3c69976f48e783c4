import { useAndroidBackHandler } from "@/hooks/useAndroidBackHandler";

/** `useAndroidBackHandler` for a screen that consumes the back action only in some of its states. */
export function AndroidBackHandler({ onBack }: { onBack(): void }): null {
  useAndroidBackHandler(onBack);
  return null;
}
