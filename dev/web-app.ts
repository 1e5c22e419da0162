import type { Disposable, Locator, Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import { PAGE_PREFIX, ROOT_KEY } from '@/db/keys';
import type { Listing } from '@/db/listing';
import { plainBackupText } from '@/rules/files/backup-file';
import type { WholeJournal } from '@/types/journal';

export const PHONE = {
	viewport: { width: 390, height: 844 },
	locale: 'en-GB',
	timezoneId: 'Europe/London',
	// Each fresh profile would otherwise copy the whole build into its cache.
	serviceWorkers: 'block' as const,
};

/** Serves the web build as plain files until the process ends, and resolves to its address. */
export async function serveWebBuild(folder = 'dist/web'): Promise<string> {
	const server = createServer(sirv(folder)).listen(0, '127.0.0.1').unref();
	await once(server, 'listening');
	return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export function backupText(journal: WholeJournal): string {
	return plainBackupText({
		exportedAt: journal.events.at(-1)?.at ?? new Date().toISOString(),
		journal,
	});
}

/** Runs in the page. Playwright's own clock turns each subclass of `Date` into a plain one. */
function shiftClock(milliseconds: number): void {
	const RealDate = Date.prototype.constructor as DateConstructor;
	RealDate.now = () => new RealDate().getTime() + milliseconds;
	globalThis.Date = new Proxy(RealDate, {
		construct(target, values, subclass) {
			return Reflect.construct(target, values.length > 0 ? values : [target.now()], subclass);
		},
	});
}

/** Works the app as a person does, finding controls by role and name. */
export class WebApp {
	private clockScript?: Disposable;

	constructor(readonly page: Page) {}

	/** Sets the device's clock, which runs on from there, through reloads and in new tabs. */
	async setTime(date: Date): Promise<void> {
		const context = this.page.context();
		const shift = date.getTime() - Date.now();
		await this.clockScript?.dispose();
		this.clockScript = await context.addInitScript(shiftClock, shift);
		await Promise.all(context.pages().map((page) => page.evaluate(shiftClock, shift)));
	}

	/** Changes the device's language while the app is open, and waits for the app to follow. */
	async setDeviceLanguage(tag: string, language = tag): Promise<void> {
		await this.page.evaluate(
			(value) => {
				Object.defineProperty(navigator, 'languages', { value, configurable: true });
				dispatchEvent(new Event('languagechange'));
			},
			[tag],
		);
		await this.page.locator(`html[lang="${language}"]`).waitFor();
	}

	button(name: string | RegExp): Locator {
		return this.page.getByRole('button', { name, exact: true });
	}

	field(name: string): Locator {
		return this.page.getByRole('textbox', { name, exact: true });
	}

	text(text: string | RegExp): Locator {
		return this.page.getByText(text).filter({ visible: true });
	}

	async press(...names: readonly (string | RegExp)[]): Promise<void> {
		for (const name of names) await this.button(name).click();
	}

	answer(name: string | RegExp): Promise<void> {
		return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
	}

	async tab(...names: readonly string[]): Promise<void> {
		for (const name of names) {
			await this.page.getByRole('tab', { name, exact: true }).click();
			// Until then, a control's name could match its twin on the tab being left.
			await this.page.getByRole('tab', { name, exact: true, selected: true }).waitFor();
		}
	}

	pickBackup(contents: string | Buffer, name = 'backup.json'): Promise<void> {
		return this.pickFile('Restore from backup', contents, name);
	}

	pickList(contents: string | Buffer): Promise<void> {
		return this.pickFile('Bring in a list', contents, 'list.txt');
	}

	private async pickFile(button: string, contents: string | Buffer, name: string): Promise<void> {
		const chooser = this.page.waitForEvent('filechooser');
		await this.press(button);
		await (
			await chooser
		).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(contents) });
	}

	shownKey(): Promise<string> {
		return this.text(/^(\w{4}\s){7}\w{4}$/).innerText();
	}

	async confirmNewKey(): Promise<void> {
		const key = await this.shownKey();
		await this.press("I've kept it");
		await this.field('Recovery key').fill(key);
	}

	async erase(): Promise<void> {
		await this.press('Erase all data', 'Continue');
		await this.field('Type ERASE').fill('ERASE');
		await this.answer('Erase');
	}

	stored(key: string): Promise<string> {
		return this.page.evaluate((name) => localStorage.getItem(name) ?? '', key);
	}

	/** Changes storage behind the app's back. Null removes the value. */
	store(key: string, value: string | null): Promise<void> {
		return this.page.evaluate(
			([name, text]) =>
				text === null ? localStorage.removeItem(name) : localStorage.setItem(name, text),
			[key, value] as const,
		);
	}

	async oldestPageKey(kind: 'rows' | 'history'): Promise<string> {
		const volumes: Listing[] = JSON.parse(await this.stored(ROOT_KEY)).volumes;
		return (
			PAGE_PREFIX + volumes.map((listing) => listing[kind === 'rows' ? 0 : 1]).find(Boolean)
		);
	}

	async restore(backup: string): Promise<void> {
		await this.page.goto('/settings');
		await this.pickBackup(backup);
		await this.press('Restore');
		await this.text('Your backup is restored').waitFor();
	}

	/** Restores a journal, then launches afresh. */
	async load(journal: WholeJournal): Promise<void> {
		await this.restore(backupText(journal));
		await this.page.goto('/');
	}
}
