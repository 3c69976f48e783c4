import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { test } from "../../test/e2e/preview";

interface SceneFixtures {
  /** `sample` loads the sample people, with their longest texts on the small screen. */
  openScene(data: "freshInstall" | "empty" | "sample"): Promise<void>;
  /** Writes `screenshots/<project>/<name>.png`, and fails on a serious or critical axe violation. */
  capture(name: string): Promise<void>;
}

const LAYOUT_SETTLE_DELAY_MS = 350;

export const scene = test.extend<SceneFixtures>({
  async openScene({ page, openPreview }, provide, { project }) {
    const isSmall = project.name === "small";
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: isSmall ? { top: 20 } : { top: 47, bottom: 34 },
    });

    const sampleData = isSmall ? "longest" : "ordinary";
    await provide((data) =>
      openPreview(data === "sample" ? { sampleData } : { isFreshInstall: data === "freshInstall" }),
    );
  },

  async capture({ page, app }, provide, { project }) {
    await provide(async (name) => {
      await page.evaluate(() => window.scrollTo(0, 0));
      await page.waitForTimeout(LAYOUT_SETTLE_DELAY_MS);
      await app.screenshot({ path: `screenshots/${project.name}/${name}.png` });

      const axe = new AxeBuilder({ page }).include("#root").options({ resultTypes: ["violations"] });
      const { violations } = await axe.setLegacyMode().analyze();
      const descriptions = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
      expect.soft(descriptions, `axe violations in ${name}`).toEqual([]);
    });
  },
});
