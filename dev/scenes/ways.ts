import type { WebApp } from '../web-app';

export type Way = (app: WebApp) => Promise<unknown>;

export const go =
	(path: string): Way =>
	(app) =>
		app.page.goto(path);
export const tab =
	(...names: string[]): Way =>
	(app) =>
		app.tab(...names);
export const press =
	(name: string | RegExp): Way =>
	(app) =>
		app.button(name).first().click();
export const answer =
	(name: string): Way =>
	(app) =>
		app.answer(name);
export const type =
	(name: string, text: string): Way =>
	(app) =>
		app.field(name).fill(text);
export const search =
	(text: string): Way =>
	(app) =>
		app.page.getByRole('searchbox').fill(text);
export const pick =
	(text: string): Way =>
	(app) =>
		app.pickBackup(text);
export const scrollTo =
	(name: string): Way =>
	(app) =>
		app.page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
			heading.style.scrollMarginTop = '12px';
			heading.scrollIntoView();
		});
export const store =
	(key: string, value: string | null): Way =>
	(app) =>
		app.store(key, value);
export const via =
	(...ways: Way[]): Way =>
	async (app) => {
		for (const way of ways) await way(app);
	};

export const breakStorage: Way = (app) =>
	app.page.evaluate('void (Storage.prototype.setItem = () => { throw new Error("Full"); })');
