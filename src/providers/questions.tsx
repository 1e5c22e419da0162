import { createContext, type JSX, type PropsWithChildren, use, useCallback, useState } from 'react';

export interface Question {
	readonly title: string;
	readonly body: string;
	/** The label of the button that agrees. */
	readonly verb: string;
}

interface OpenQuestion extends Question {
	readonly answer: (isAgreed: boolean) => void;
}

type Ask = (question: Question) => Promise<boolean>;

const Asked = createContext<OpenQuestion | null>(null);
const Asker = createContext<Ask>(async () => false);

export function QuestionProvider({ children }: PropsWithChildren): JSX.Element {
	const [open, setOpen] = useState<OpenQuestion | null>(null);

	const ask = useCallback<Ask>(
		(question) =>
			new Promise((resolve) => {
				const answer = (isAgreed: boolean): void => {
					setOpen(null);
					resolve(isAgreed);
				};
				setOpen({ ...question, answer });
			}),
		[],
	);

	return (
		<Asker value={ask}>
			<Asked value={open}>{children}</Asked>
		</Asker>
	);
}

/** Asks before something that can't be undone. */
export function useAsk(): Ask {
	return use(Asker);
}

export function useOpenQuestion(): OpenQuestion | null {
	return use(Asked);
}
