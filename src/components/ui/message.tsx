import { type JSX, useEffect, useEffectEvent } from 'react';

import { AppText } from '@/components/ui/app-text';
import { announce } from '@/services/feedback';
import { classNames } from '@/utils/class-names';

interface MessageProps {
	readonly text: string;
	readonly isProblem?: boolean;
	readonly className?: string;
}

/** A line that screen readers speak when it appears. */
export function Message({ text, isProblem = false, className }: MessageProps): JSX.Element {
	const speak = useEffectEvent(() => announce(text));
	useEffect(() => speak(), [isProblem]);

	return (
		<AppText
			role={isProblem ? 'alert' : 'status'}
			kind="secondary"
			className={classNames(isProblem && 'text-danger', className)}
		>
			{text}
		</AppText>
	);
}
