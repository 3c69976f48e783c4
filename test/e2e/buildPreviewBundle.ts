import { type FullConfig, request } from "@playwright/test";

const BUNDLE_TIMEOUT_MS = 600_000;

/** Metro builds the bundle on the first request, which takes longer than a test may. A build error ends the run. */
export default async function buildPreviewBundle({ projects }: FullConfig): Promise<void> {
  const client = await request.newContext({ baseURL: projects[0]?.use.baseURL, timeout: BUNDLE_TIMEOUT_MS });
  const html = await (await client.get("/")).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error("The preview page has no script element");

  await client.get(bundlePath, { failOnStatusCode: true });
  await client.dispose();
}
