/** Opens the browser's file dialog. Returns no files when the user cancels it. */
export function chooseBrowserFiles(
  options: Partial<Pick<HTMLInputElement, "accept" | "multiple">>,
): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", ...options });
    input.addEventListener("change", () => resolve(Array.from(input.files ?? [])));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}
