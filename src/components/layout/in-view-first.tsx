import {
	Children,
	type ComponentRef,
	type JSX,
	type PropsWithChildren,
	startTransition,
	useEffect,
	useLayoutEffect,
	useRef,
	useState,
} from 'react';
import { Dimensions, View } from 'react-native';

import { afterPaint } from '@/utils/async';

interface InViewFirstProps extends PropsWithChildren {
	/** How many to draw before each look at whether the window is full. */
	readonly atATime?: number;
}

/** For the end of a page. The first frame has every child that is in view, and the rest follow it. */
export function InViewFirst({ atATime = 1, children }: InViewFirstProps): JSX.Element {
	const all = Children.toArray(children);
	const [drawn, setDrawn] = useState(atATime);
	const end = useRef<ComponentRef<typeof View>>(null);

	useLayoutEffect(() => {
		const top = end.current?.getBoundingClientRect().top ?? Infinity;
		if (top < Dimensions.get('window').height) setDrawn(drawn + atATime);
	}, [drawn, atATime]);
	useEffect(() => void afterPaint().then(() => startTransition(() => setDrawn(Infinity))), []);

	return (
		<>
			{all.slice(0, drawn)}
			{drawn < all.length && <View ref={end} collapsable={false} />}
		</>
	);
}
