import type { ArchiveFile } from "../fakeArchiveStore";

export function downloadArchive({ name, bytes }: ArchiveFile): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: "application/zip" }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function pickBrowserArchives(): Promise<ArchiveFile[]> {
  const input = document.createElement("input");
  input.type = "file";
  input.multiple = true;
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}
