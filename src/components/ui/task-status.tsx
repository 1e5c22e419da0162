import type { JSX } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Message } from '@/components/ui/message';
import type { Task } from '@/hooks/ui/use-task';
import { classNames } from '@/utils/class-names';

interface TaskStatusProps extends Pick<Task, 'progress' | 'failure'> {
	readonly className?: string;
}

export function TaskStatus({ progress, failure, className }: TaskStatusProps): JSX.Element | null {
	const isStill = useReducedMotion();
	if (failure) return <Message isProblem text={failure} className={className} />;
	if (!progress) return null;
	return (
		<View className={classNames('flex-row items-center justify-center gap-3', className)}>
			{!isStill && <ActivityIndicator aria-label={progress} colorClassName="accent-muted" />}
			<Message text={progress} className="shrink" />
		</View>
	);
}
