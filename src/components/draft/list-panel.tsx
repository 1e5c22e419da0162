import X from 'lucide-react-native/icons/x';
import type { JSX, PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ToastView } from '@/components/ui/toast-view';

interface ListPanelProps extends PropsWithChildren {
	readonly heading: ReactNode;
	readonly closeLabel: string;
	readonly onClose: () => void;
}

/** Stays in view under a list, and covers none of it. With large text, it scrolls. */
export function ListPanel({ heading, closeLabel, onClose, children }: ListPanelProps): JSX.Element {
	return (
		<View className="max-h-3/5">
			{/* Above the controls, so that they stay put when it goes. */}
			<ToastView place="footer" />
			<View className="shrink overflow-hidden rounded-t-3xl border border-b-0 border-border bg-surface">
				<ScrollView
					keyboardShouldPersistTaps="handled"
					contentContainerClassName="gap-2 px-4 pt-1 pb-3"
				>
					<View className="-me-3 flex-row items-start">
						<View className="min-h-12 flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-4 ps-1">
							{heading}
						</View>
						<IconButton icon={X} label={closeLabel} onPress={onClose} />
					</View>
					{children}
				</ScrollView>
			</View>
		</View>
	);
}
