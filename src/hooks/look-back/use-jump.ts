import { type ComponentRef, type RefObject, useCallback, useRef } from 'react';
import { AccessibilityInfo, Platform, type ScrollView, type View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ROOM_ABOVE = 8;

export type Anchor = ComponentRef<typeof View>;

interface Jump {
	readonly scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
	/** For the one view that holds all that scrolls. */
	readonly contentRef: RefObject<Anchor | null>;
	readonly jumpTo: (anchor: Anchor) => void;
}

function moveFocus(anchor: Anchor): void {
	if (Platform.OS !== 'web') AccessibilityInfo.sendAccessibilityEvent(anchor, 'focus');
	else if (anchor instanceof HTMLElement) anchor.focus({ preventScroll: true });
}

/** Scrolls a view to the top, and takes a screen reader or a keyboard there too. */
export function useJump(): Jump {
	const scrollRef: Jump['scrollRef'] = useRef(null);
	const contentRef = useRef<Anchor>(null);
	const isStill = useReducedMotion();

	const jumpTo = useCallback(
		(anchor: Anchor) => {
			if (!contentRef.current) return;
			moveFocus(anchor);
			anchor.measureLayout(contentRef.current, (_left, top) =>
				scrollRef.current?.scrollTo({ y: top - ROOM_ABOVE, animated: !isStill }),
			);
		},
		[isStill],
	);
	return { scrollRef, contentRef, jumpTo };
}
