import { createContext, type JSX, type PropsWithChildren, use, useCallback, useState } from 'react';
import { Platform } from 'react-native';

export interface Question {
	readonly title: string;
	readonly body: string;
	/** The label of the button that agrees. */
	readonly verb: string;
	/** The label of a button that does something gentler instead. It comes first. */
	readonly offer?: string;
}

/** The button that was chosen, or null for Cancel. */
type Answer = 'verb' | 'offer' | null;

interface OpenQuestion {
	readonly words: () => Question;
	readonly answer: (chosen: Answer) => void;
	/** Present once it is answered, to be called when its dialog has gone. */
	readonly afterClosing?: () => void;
}

/** A question that is put together comes as a function, so that it follows a change of language. */
type Ask = (question: Question | (() => Question)) => Promise<Answer>;

const Asked = createContext<OpenQuestion | null>(null);
const Asker = createContext<Ask>(async () => null);

export function QuestionProvider({ children }: PropsWithChildren): JSX.Element {
	const [open, setOpen] = useState<OpenQuestion | null>(null);

	const ask = useCallback<Ask>(
		(question) =>
			new Promise((resolve) => {
				const words = typeof question === 'function' ? question : () => question;
				const answer = (chosen: Answer): void => {
					const afterClosing = (): void => {
						setOpen(null);
						resolve(chosen);
					};
					// The asker may close its screen, and iOS dismisses only one modal at a time.
					if (Platform.OS === 'ios') setOpen({ words, answer, afterClosing });
					else afterClosing();
				};
				setOpen({ words, answer });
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
