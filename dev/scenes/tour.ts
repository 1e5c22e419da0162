import type { WebApp } from '../web-app';
import type { Way } from './ways';

/** A scene's name, the way to it from the scene before, and text that shows it has arrived. */
export type Scene = readonly [name: string, way: Way, sign: string | RegExp];

/** Visits each scene in turn. */
export async function tour(
	app: WebApp,
	scenes: readonly Scene[],
	visit: (name: string) => Promise<unknown>,
): Promise<void> {
	for (const [name, way, sign] of scenes) {
		await way(app);
		await app.text(sign).first().waitFor();
		// A pressed button takes this long to fade back.
		await app.page.waitForTimeout(300);
		await visit(name);
	}
}
