import { expect, type Page } from "@playwright/test";

import { test } from "./preview";
import { recordNote, saveReview } from "./recordNote";

// The fake audio file holds the spoken text, so these words would reveal an upload of either.
const SPOKEN_TEXT = "Met Zephyrine at the observatory, her birthday is March 4th, she loves marquetry";
const PRIVATE_WORD_PATTERN = /zephyrine|observatory|marquetry/i;

interface Transmission {
  url: string;
  /** The headers and body of a request, or the payload of a WebSocket frame. */
  content: string;
  hasBody: boolean;
}

/** Returns a list that grows with every request and every WebSocket frame that the page or its workers send. */
function monitorNetwork(page: Page) {
  const transmissions: Transmission[] = [];
  page.context().on("request", (request) => {
    const body = request.postDataBuffer();
    const content = JSON.stringify(request.headers()) + (body?.toString() ?? "");
    transmissions.push({ url: request.url(), content, hasBody: body !== null });
  });
  page.on("websocket", (socket) => {
    const url = socket.url();
    transmissions.push({ url, content: "", hasBody: false });
    socket.on("framesent", ({ payload }) =>
      transmissions.push({ url, content: payload.toString(), hasBody: false }),
    );
  });
  return transmissions;
}

test("recording and saving a note sends nothing of it over the network", async ({
  page,
  app,
  baseURL,
  openPreview,
}) => {
  const transmissions = monitorNetwork(page);
  await openPreview();

  await recordNote(app, SPOKEN_TEXT);
  await saveReview(app);

  const hosts = new Set(transmissions.map(({ url }) => new URL(new URL(url).origin).host));
  expect([...hosts], "contacted hosts").toEqual([new URL(String(baseURL)).host]);
  expect(
    transmissions.filter(({ hasBody }) => hasBody),
    "requests with a body",
  ).toEqual([]);
  expect(transmissions.filter(({ url, content }) => PRIVATE_WORD_PATTERN.test(url + content))).toEqual([]);
});
