import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { upperFirst } from "es-toolkit";

import type { CloudLocation } from "./cloudFiles";
import type { SyncProblem, SyncStatus } from "./syncStatus";
import { formatCount, joinCaptionParts } from "../text/formatText";

export interface SyncDescription {
  title: string;
  caption: string;
  /** What the status means, and what the user can do about it. */
  explanation: string;
}

type Details = Omit<SyncDescription, "title">;

const STATE_TITLES = { synced: "Synced", syncing: "Syncing", off: "Off", error: "Error" };

const ICLOUD_PROBLEMS: Record<SyncProblem, Details> = {
  cloudFull: {
    caption: "Cloud storage full",
    explanation:
      "Everything is safe on this phone. Free up some space in your cloud drive, and syncing carries on.",
  },
  deviceFull: {
    caption: "Phone storage full",
    explanation: "Nothing was lost. Free up some space on this phone, and the rest will download.",
  },
  appOutdated: {
    caption: "Update Afterword",
    explanation:
      "Another phone saved changes with a newer version. Nothing was lost. Update the app to see them.",
  },
  repeatedFailure: {
    caption: "Can’t finish syncing",
    explanation:
      "Everything is safe on this phone. Check your connection, and that you’re signed in to your cloud drive.",
  },
  accessLost: {
    caption: "Can’t open iCloud Drive",
    explanation:
      "Everything is safe on this phone. In your iCloud settings, check that Drive is on for Afterword.",
  },
  locationChanged: {
    caption: "Your iCloud account changed",
    explanation:
      "Syncing is paused, and nothing has been copied. Switch back, or carry on with this account.",
  },
};

const DIRECTORY_PROBLEMS: Record<SyncProblem, Details> = {
  ...ICLOUD_PROBLEMS,
  accessLost: {
    caption: "Can’t open your folder",
    explanation:
      "It may have been moved or deleted. Everything is safe on this phone. Choose it again, or pick another to copy everything into.",
  },
  locationChanged: {
    caption: "Your folder changed",
    explanation:
      "Syncing is paused, and nothing has been copied. Change it back, or carry on with the new folder.",
  },
};

/** Returns "just now", "2 minutes ago", "3 hours ago" or "12 days ago". */
export function formatElapsedTime(timestamp: number, now: number): string {
  const elapsedMs = now - timestamp;
  const units = { day: millisecondsInDay, hour: millisecondsInHour, minute: millisecondsInMinute };
  for (const [unit, unitMs] of Object.entries(units)) {
    if (elapsedMs >= unitMs) return `${formatCount(Math.floor(elapsedMs / unitMs), unit)} ago`;
  }
  return "just now";
}

export function formatLocation(location: CloudLocation | null): string {
  if (!location) return "your cloud drive";
  if (location.kind === "localDirectory") return "a folder on this phone";
  return location.kind === "iCloud" ? "your iCloud Drive" : `your “${location.name}” folder`;
}

function describeWaiting({ isOnline, isDeleteAllPending, location }: SyncStatus): Details {
  if (isOnline) {
    return {
      caption: isDeleteAllPending ? "Removing your cloud copy" : upperFirst(formatLocation(location)),
      explanation: "You can keep using Afterword while this finishes.",
    };
  }
  return {
    caption: "Waiting for a connection",
    explanation: isDeleteAllPending
      ? "Your cloud copy will go when this phone is back online."
      : "Everything is saved on this phone, and will sync when you’re back online.",
  };
}

function describeDetails(status: SyncStatus): Details {
  const { location, lastSyncedAt, checkedAt, canChooseDirectory } = status;
  switch (status.state) {
    case "synced":
      return {
        caption: joinCaptionParts([
          upperFirst(formatLocation(location)),
          lastSyncedAt !== null && formatElapsedTime(lastSyncedAt, checkedAt),
        ]),
        explanation: "Your people and notes are up to date.",
      };
    case "syncing":
      return describeWaiting(status);
    case "off":
      return {
        caption: "Data stays on this device only",
        explanation: canChooseDirectory
          ? "Choose a folder in your own cloud drive. Everything is copied into it, ready for your next phone."
          : "Sign in to iCloud and turn on iCloud Drive, and your notes will follow you to your next iPhone.",
      };
    case "error":
      return (canChooseDirectory ? DIRECTORY_PROBLEMS : ICLOUD_PROBLEMS)[status.problem];
  }
}

export function describeSyncStatus(status: SyncStatus): SyncDescription {
  return { title: STATE_TITLES[status.state], ...describeDetails(status) };
}
