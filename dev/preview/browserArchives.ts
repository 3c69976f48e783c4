import { chooseBrowserFiles } from "./chooseBrowserFiles";
import type { ArchiveFile } from "../fakeArchiveStore";

export function downloadArchive({ name, bytes }: ArchiveFile): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: "application/zip" }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function pickBrowserArchives(): Promise<ArchiveFile[]> {
  const files = await chooseBrowserFiles({ multiple: true });
  return Promise.all(
    files.map(async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}
