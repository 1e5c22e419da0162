import {
	createContext,
	type JSX,
	type PropsWithChildren,
	use,
	useCallback,
	useEffect,
	useMemo,
	useRef,
	useState,
} from 'react';
import { AppState, Keyboard } from 'react-native';

import { confirmOwner } from '@/services/device-lock';
import { useAppSelector } from '@/state/store';

interface Lock {
	readonly isLocked: boolean;
	/** Asks for the phone's lock, and resolves to whether its owner answered. */
	readonly unlock: () => Promise<boolean>;
}

const LockContext = createContext<Lock>({ isLocked: false, unlock: async () => false });

/** Mounted once the preferences are known. */
export function LockProvider({ children }: PropsWithChildren): JSX.Element {
	const isLockOn = useAppSelector((state) => state.preferences.isLockOn);
	const [isUnlocked, setIsUnlocked] = useState(false);
	// A prompt may never end, so an open one doesn't stand in the way of the next.
	const openPrompts = useRef(0);
	const isPromptDue = useRef(true);

	const unlock = useCallback(async () => {
		openPrompts.current += 1;
		isPromptDue.current = false;
		const isOwner = await confirmOwner().catch(() => false);
		openPrompts.current -= 1;
		if (isOwner) setIsUnlocked(true);
		return isOwner;
	}, []);

	useEffect(() => {
		if (!isLockOn) return undefined;
		const handleState = (state: string | null | undefined): void => {
			if (state === 'active' && isPromptDue.current) void unlock();
			if (state !== 'background') return;
			setIsUnlocked(false);
			Keyboard.dismiss();
			// Android's passcode screen sends the app to the background, and must not summon itself.
			isPromptDue.current = openPrompts.current === 0;
		};
		handleState(AppState.currentState);
		const subscription = AppState.addEventListener('change', handleState);
		return () => subscription.remove();
	}, [isLockOn, unlock]);

	const isLocked = isLockOn && !isUnlocked;
	const lock = useMemo(() => ({ isLocked, unlock }), [isLocked, unlock]);
	return <LockContext value={lock}>{children}</LockContext>;
}

export function useLock(): Lock {
	return use(LockContext);
}
