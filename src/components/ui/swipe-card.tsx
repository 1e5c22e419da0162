import { Surface } from 'heroui-native/surface';
import Trash from 'lucide-react-native/icons/trash';
import { type JSX, type PropsWithChildren, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Glyph } from '@/components/ui/glyph';
import { Touchable } from '@/components/ui/touchable';

interface SwipeCardProps extends PropsWithChildren {
	readonly deleteLabel: string;
	readonly onPress: () => void;
	readonly onDelete: () => Promise<unknown>;
}

/** Well inside the card's edge, or its colour would show around the corners. */
function renderBin(): JSX.Element {
	return (
		<View className="mr-4 mb-3 w-18 items-center justify-center">
			<View className="size-12 items-center justify-center rounded-full bg-danger">
				<Glyph icon={Trash} colour="background" />
			</View>
		</View>
	);
}

/** A card that a swipe to the left deletes. Screen readers get that as an action. */
export function SwipeCard({
	deleteLabel,
	onPress,
	onDelete,
	children,
}: SwipeCardProps): JSX.Element {
	const swipeable = useRef<SwipeableMethods>(null);
	// In a browser, the end of a drag is also a click.
	const isSwiped = useRef(false);

	return (
		<Swipeable
			ref={swipeable}
			overshootRight={false}
			renderRightActions={renderBin}
			onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
			onSwipeableClose={() => (isSwiped.current = false)}
			onSwipeableWillOpen={() => onDelete().then(() => swipeable.current?.close())}
		>
			<Surface className="mx-4 mb-3 p-0">
				<Touchable
					accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
					onAccessibilityAction={() => void onDelete()}
					onPress={() => isSwiped.current || onPress()}
					className="gap-1 p-4"
				>
					{children}
				</Touchable>
			</Surface>
		</Swipeable>
	);
}
