import X from 'lucide-react-native/icons/x';
import { type JSX, useMemo } from 'react';
import { PanResponder, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Backdrop, Overlay, type OverlayProps } from '@/components/ui/overlay';
import { COMMON_WORDS } from '@/constants/words/common';
import { classNames } from '@/utils/class-names';

const PULL_TO_CLOSE = 40;

interface PanelProps extends OverlayProps {
	/** Takes all the height there is, instead of its content's. */
	readonly isTall?: boolean;
}

function Panel({ title, onClose, isTall, children }: PanelProps): JSX.Element {
	const { bottom } = useSafeAreaInsets();
	const { panHandlers } = useMemo(
		() =>
			PanResponder.create({
				onStartShouldSetPanResponder: () => true,
				onPanResponderRelease: (_event, { dy }) => dy > PULL_TO_CLOSE && onClose(),
			}),
		[onClose],
	);
	return (
		<Backdrop onClose={onClose} className="justify-end pt-12">
			<View
				className={classNames(
					'w-full max-w-150 shrink rounded-t-4xl bg-surface',
					isTall && 'grow',
				)}
				style={{ paddingBottom: bottom }}
			>
				<View className="items-center py-3" {...panHandlers}>
					<View className="h-1 w-9 rounded-full bg-separator" />
				</View>
				<View className="flex-row items-center gap-2 pe-3 ps-6">
					<View className="flex-1 web:select-none" {...panHandlers}>
						<Heading kind="sheet">{title}</Heading>
					</View>
					<IconButton icon={X} label={COMMON_WORDS.close} onPress={onClose} />
				</View>
				{children}
			</View>
		</Backdrop>
	);
}

/** For a choice that belongs to the page beneath. */
export function ChoiceSheet(props: PanelProps): JSX.Element {
	return (
		<Overlay title={props.title} onClose={props.onClose}>
			<Panel {...props} />
		</Overlay>
	);
}

/** A sheet that is a route. On a phone the route is a modal already. */
export const RouteSheet = Platform.OS === 'web' ? ChoiceSheet : Panel;
