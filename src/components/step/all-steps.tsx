import { type JSX, useMemo } from 'react';
import { View } from 'react-native';

import { ListPage } from '@/components/layout/list-page';
import type { MatterProps } from '@/components/matter/routed-matter';
import { FinishedStep } from '@/components/step/finished-step';
import { TaskStatus } from '@/components/ui/task-status';
import { STEP_WORDS } from '@/constants/words/steps';
import { useFinishedSteps } from '@/hooks/step/use-finished-steps';

export function AllSteps({ matter }: MatterProps): JSX.Element {
	const { steps, ...status } = useFinishedSteps(matter);
	const newestFirst = useMemo(() => [...steps].reverse(), [steps]);
	return (
		<ListPage
			title={STEP_WORDS.finished}
			line={matter.title}
			rows={newestFirst}
			renderRow={(step) => (
				<View className="p-4">
					<FinishedStep step={step} />
				</View>
			)}
			footer={<TaskStatus {...status} />}
		/>
	);
}
