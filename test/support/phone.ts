import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { files } from './device/files';
import { storage } from './device/storage';
import { setAppState } from './device/views';
import { addMatter, draftOf, openStore, storedJournal } from './journals';

// The router's test library forces Reanimated's mock, whose shared values take no listeners.
const { useSharedValue, configureReanimatedLogger } = jest.requireActual('react-native-reanimated');
Object.assign(jest.requireMock('react-native-reanimated'), { useSharedValue });
configureReanimatedLogger({ strict: false });

let now;
let isRunning;

beforeEach(() => {
	now = new Date('2027-04-03T08:12:00Z');
	isRunning = false;
	jest.useFakeTimers({ now });
});

/** Launches on a journal that holds one matter, which is in focus. */
export async function launchWithFocus(fields = { title: 'Rent' }, path = null) {
	const store = await openStore();
	const matter = await addMatter(store, fields);
	await store.setFocus(matter.id);
	await phone.launch(path ? `${path}?id=${matter.id}` : '/');
	return matter;
}

export async function launchIntoDraft(fields) {
	const draft = draftOf(fields);
	await (await openStore()).saveDraft(draft);
	await phone.launch(`/draft?id=${draft.id}`);
}

const AT_WORK = /^(Preparing|Checking|Restoring) (the|your)/;

const findTab = (name) =>
	screen
		.getAllByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name })
		.find(({ props }) => props.accessibilityState.selected !== undefined);

const inDialog = () => within(screen.container.queryAll((node) => node.type === 'Modal').at(-1));

/** Works the app through its real routes, finding controls by role and name. */
export const phone = {
	/** Lets this much time pass, and all that is under way finish. */
	async wait(milliseconds = 50) {
		await act(() => jest.advanceTimersByTimeAsync(milliseconds));
	},

	async do(action) {
		await act(async () => void action());
		await phone.wait();
	},

	/** Stops the app where it stands: nothing that it does while unmounting reaches storage. */
	async kill() {
		storage().injectFault('kill');
		await screen.unmount();
		await phone.wait();
		storage().relaunch();
		isRunning = false;
	},

	async launch(initialUrl = '/') {
		if (isRunning) await phone.kill();
		isRunning = true;
		now = new Date();
		setAppState('active');
		const rendering = renderRouter('./src/app', { initialUrl });
		jest.setSystemTime(now);
		await rendering;
		await phone.wait();
	},

	leave: () => phone.do(() => setAppState('background')),
	comeBack: () => phone.do(() => setAppState('active')),
	systemBack: () => phone.do(router.back),
	follow: (link) => phone.do(() => router.navigate(link)),

	async tap(element) {
		await fireEvent.press(element);
		await phone.wait();
	},

	async press(...names) {
		for (const name of names) await phone.tap(screen.getByRole('button', { name }));
	},

	pressFirst: (name) => phone.tap(screen.getAllByRole('button', { name })[0]),

	async tab(...names) {
		for (const name of names) await phone.tap(findTab(name));
	},

	/** Presses, and waits for the task that starts. Encryption runs off the main thread, in real time. */
	async run(name) {
		await phone.press(name);
		while (screen.queryByText(AT_WORK)) await phone.wait();
	},

	async pickBackup(contents) {
		files.toPick = contents;
		await phone.run('Restore from backup');
	},

	/** Keeps the next share sheet or picker open, until the function that this returns is called. */
	holdSystemScreen() {
		let close;
		files.meanwhile = new Promise((resolve) => (close = resolve));
		return () => phone.do(close);
	},

	async erase() {
		await phone.press('Erase all data');
		await phone.answer('Continue');
		await phone.type('Type ERASE', 'ERASE');
		await phone.answer('Erase');
	},

	shownKey: () => screen.getByText(/^(\w{4} ){7}\w{4}$/).props.children.replace(/\s/g, ''),
	answer: (name) => phone.tap(inDialog().getByRole('button', { name })),
	flip: (name) => phone.tap(screen.getByRole('switch', { name })),
	type: (label, text) => fireEvent.changeText(screen.getByLabelText(label), text),

	sees(text, count = 1) {
		expect({ text, count: screen.queryAllByText(text).length }).toEqual({ text, count });
	},

	fields: () => screen.container.queryAll((node) => node.type === 'TextInput'),
	/** What the fields opened with, as one text. */
	typedText: () =>
		phone
			.fields()
			.map(({ props }) => props.defaultValue)
			.join(' '),
	holds: (label, text) => expect(screen.getByLabelText(label)).toHaveDisplayValue(text),
	stores: async (journal) => expect(await storedJournal()).toMatchObject(journal),

	async offline(work) {
		const network = ['fetch', 'XMLHttpRequest', 'WebSocket'].map(
			(name) => (globalThis[name] = jest.fn()),
		);
		await work();
		network.forEach((call) => expect(call).not.toHaveBeenCalled());
	},
};
