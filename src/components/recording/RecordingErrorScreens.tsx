import type { PropsWithChildren, ReactElement } from "react";

import { getErrorMessage } from "@/domain/errors";
import type { Recording } from "@/hooks/recording/useRecording";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePermissionStatus } from "@/state/permissions";
import { useOpenSystemSettings } from "@/state/system";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import type { IconName } from "../ui/Icon";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";

interface ErrorLayoutProps {
  recording: Recording;
  icon: IconName;
  title: string;
  message: string;
}

/** `children` is the main action. */
function ErrorLayout({
  recording,
  icon,
  title,
  message,
  children,
}: PropsWithChildren<ErrorLayoutProps>): ReactElement {
  useAnnouncement(title);
  const footer = (
    <>
      {children}
      <Button
        variant="secondary"
        icon="create-outline"
        label="Type instead"
        onPress={recording.switchToTyping}
      />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader hasBackButton />} footer={footer}>
      <EmptyState icon={icon} title={title} message={message} />
    </ScrollScreen>
  );
}

export function MicrophoneDeniedScreen({ recording }: { recording: Recording }): ReactElement {
  const openSettings = useOpenSystemSettings();

  // After a visit to the system's settings, recording waits for a tap: the app lock can be covering the screen.
  if (usePermissionStatus("microphone") === "granted") {
    return (
      <ErrorLayout
        recording={recording}
        icon="mic-outline"
        title="The microphone is on"
        message="Ready when you are."
      >
        <Button icon="mic" label="Start recording" onPress={() => void recording.session.start()} />
      </ErrorLayout>
    );
  }
  return (
    <ErrorLayout
      recording={recording}
      icon="mic-off-outline"
      title="The microphone is off"
      message="Afterword needs the microphone to record a note. What you say is turned into text on this phone."
    >
      <Button label="Open Settings" onPress={openSettings.mutate} />
    </ErrorLayout>
  );
}

export function RecordingFailedScreen({
  recording,
  error,
}: {
  recording: Recording;
  error: unknown;
}): ReactElement {
  return (
    <ErrorLayout
      recording={recording}
      icon="alert-circle-outline"
      title="Couldn’t record"
      message={getErrorMessage(
        error,
        "A call or another app may be using the microphone. Try again when it’s free.",
      )}
    >
      <Button label="Try again" onPress={() => void recording.session.start()} />
    </ErrorLayout>
  );
}
