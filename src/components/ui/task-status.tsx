import type { JSX } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Message } from '@/components/ui/message';
import type { Task } from '@/hooks/use-task';

export function TaskStatus({
	progress,
	failure,
}: Pick<Task, 'progress' | 'failure'>): JSX.Element | null {
	const isStill = useReducedMotion();
	if (failure) return <Message isProblem text={failure} />;
	if (!progress) return null;
	return (
		<View className="flex-row items-center justify-center gap-3">
			{!isStill && <ActivityIndicator aria-label={progress} colorClassName="accent-muted" />}
			<Message text={progress} className="shrink" />
		</View>
	);
}
