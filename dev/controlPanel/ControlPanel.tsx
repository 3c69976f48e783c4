import { type ReactElement, useEffect, useReducer } from "react";
import { createRoot } from "react-dom/client";

import { AuthenticationSection } from "./AuthenticationSection";
import { CloudSection } from "./CloudSection";
import { ContactsSection } from "./ContactsSection";
import type { SectionProps } from "./controls";
import { DataSection } from "./DataSection";
import { DeviceSection } from "./DeviceSection";
import { NotificationsSection } from "./NotificationsSection";
import { PermissionsSection } from "./PermissionsSection";
import { RecordingSection } from "./RecordingSection";
import type { PreviewServices } from "../preview/createPreviewAdapters";

const REFRESH_INTERVAL_MS = 500;

function ControlPanel({ services }: SectionProps): ReactElement {
  // The fakes are plain mutable objects, so the panel re-reads them on a timer and after each input.
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <div style={{ display: "contents" }} onChange={refresh}>
      <RecordingSection services={services} />
      <DataSection services={services} />
      <DeviceSection services={services} />
      <CloudSection services={services} />
      <NotificationsSection services={services} />
      <PermissionsSection services={services} />
      <AuthenticationSection services={services} />
      <ContactsSection services={services} />
    </div>
  );
}

export function mountControlPanel(services: PreviewServices): void {
  const container = document.getElementById("control-panel");
  if (!container) throw new Error("Missing element: id=control-panel");
  createRoot(container).render(<ControlPanel services={services} />);
}
