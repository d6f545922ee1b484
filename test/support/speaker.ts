import type { Page } from "@playwright/test";

/** Does something, and waits until a sound or video that it started has really played a moment. */
export async function untilHeard(page: Page, act: () => Promise<void>) {
  const started = await page.evaluateHandle(() => {
    const players: HTMLMediaElement[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      players.push(this);
      return play.call(this);
    };
    return players;
  });
  await act();
  await page.waitForFunction((players) => players.some(({ played }) => played.length > 0), started);
}
