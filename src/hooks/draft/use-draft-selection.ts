import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useEscape } from '@/hooks/ui/use-escape';
import { useScreenEvent } from '@/hooks/ui/use-screen-event';
import type { whyNotAMatter } from '@/rules/commands/many-drafts';
import { playHaptic } from '@/services/feedback';
import type { Draft } from '@/types/journal';
import { toggled } from '@/utils/toggled';

export type StayReason = NonNullable<ReturnType<typeof whyNotAMatter>>;

export interface PromotionOutcome {
	readonly promoted: number;
	readonly stayed: ReadonlyMap<Draft, StayReason>;
}

interface SelectionState {
	/** The ids, while the person is selecting. */
	readonly ticked?: ReadonlySet<string>;
	/** What "Save as matters" did. */
	readonly outcome?: PromotionOutcome;
}

export interface DraftSelection extends SelectionState {
	readonly tickOnly: (drafts: readonly Draft[]) => void;
	readonly toggle: (id: string) => void;
	readonly showOutcome: (outcome: PromotionOutcome) => void;
	readonly close: () => void;
}

const IDLE: SelectionState = {};

/** Selecting, then its outcome. Back, Escape and leaving the tab each end both. */
export function useDraftSelection(): DraftSelection {
	const [state, setState] = useState(IDLE);
	const close = useCallback(() => setState(IDLE), []);
	// It stays the same function, so that a tick redraws one card.
	const toggle = useCallback((id: string) => {
		playHaptic();
		setState(({ ticked }) => ({ ticked: toggled(ticked, id) }));
	}, []);

	const isSelecting = state.ticked !== undefined;
	useEffect(() => {
		if (!isSelecting || Platform.OS === 'web') return undefined;
		const listener = BackHandler.addEventListener('hardwareBackPress', () => {
			close();
			return true;
		});
		return () => listener.remove();
	}, [isSelecting, close]);
	useEscape(close);
	useScreenEvent('blur', close);

	return {
		...state,
		toggle,
		close,
		tickOnly: (drafts) => setState({ ticked: new Set(drafts.map(({ id }) => id)) }),
		showOutcome: (outcome) => setState({ outcome }),
	};
}
