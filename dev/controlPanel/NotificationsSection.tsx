import { format } from "date-fns/format";
import type { ReactElement } from "react";

import type { ScheduledNotification } from "@/services/interfaces/scheduler";

import { Section, type SectionProps } from "./controls";

function NotificationItem({
  services: { scheduler },
  notification: { title, body, fireAt, payload },
}: SectionProps & { notification: ScheduledNotification }): ReactElement {
  return (
    <article aria-label={title} style={{ display: "grid", gap: 4, marginTop: 8, overflowWrap: "anywhere" }}>
      <p style={{ whiteSpace: "pre-line" }}>
        <strong>{title}</strong>
        {`\n${body}`}
      </p>
      <div className="row">
        <button onClick={() => scheduler.sendResponse({ action: "open", payload })}>Open</button>
        <button onClick={() => scheduler.sendResponse({ action: "done", payload })}>Done</button>
        <button onClick={() => scheduler.sendResponse({ action: "snooze", payload })}>Snooze</button>
        <small>{format(fireAt, "d MMM yyyy, HH:mm")}</small>
      </div>
    </article>
  );
}

export function NotificationsSection({ services }: SectionProps): ReactElement {
  const delivered = services.scheduler.getDeliveredNotifications();
  const scheduled = services.scheduler.getScheduledNotifications();

  function renderNotification(notification: ScheduledNotification): ReactElement {
    return <NotificationItem key={notification.id} services={services} notification={notification} />;
  }

  return (
    <Section title="Notifications">
      <details open aria-label="Delivered">
        <summary>{delivered.length} delivered</summary>
        {delivered.length === 0 && <p>Move the clock forward to deliver one.</p>}
        {delivered.map(renderNotification)}
      </details>
      <details aria-label="Scheduled">
        <summary>{scheduled.length} scheduled</summary>
        {scheduled.map(renderNotification)}
      </details>
    </Section>
  );
}
