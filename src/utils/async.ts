/** For work whose failure is an outcome that the caller reports or retries, not an error. */
export function succeeds(work: Promise<unknown>): Promise<boolean> {
	return work.then(
		() => true,
		() => false,
	);
}

type Queue = <Result>(task: () => Promise<Result> | Result) => Promise<Result>;

/** Runs tasks one at a time, in order. A task that fails doesn't stop the next. */
export function createQueue(): Queue {
	let last: Promise<unknown> = Promise.resolve();
	return (task) => {
		const result = last.then(task);
		last = succeeds(result);
		return result;
	};
}

/** Lets the screen draw before work that would hold it up. */
export function afterPaint(): Promise<void> {
	return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
