import { Surface } from 'heroui-native/surface';
import Trash from 'lucide-react-native/icons/trash';
import { type JSX, type PropsWithChildren, useRef } from 'react';
import { type GestureResponderEvent, Platform, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { CheckRow } from '@/components/ui/check-row';
import { Direction } from '@/components/ui/direction';
import { Glyph } from '@/components/ui/glyph';
import { Touchable } from '@/components/ui/touchable';
import { useLanguage } from '@/hooks/ui/use-language';
import { isMirrored } from '@/utils/language';

interface SwipeCardProps extends PropsWithChildren {
	readonly deleteLabel: string;
	readonly selectLabel: string;
	/** Undefined until its list is being selected from. The card is then a checkbox. */
	readonly isTicked?: boolean;
	readonly onPress: () => void;
	readonly onSelect: () => void;
	readonly onDelete: () => Promise<unknown>;
}

/** Well inside the card's edge, or its colour would show around the corners. */
function renderBin(): JSX.Element {
	return (
		<View className="mx-4 mb-3 w-14 items-center justify-center">
			<View className="size-12 items-center justify-center rounded-full bg-danger">
				<Glyph icon={Trash} colour="background" />
			</View>
		</View>
	);
}

/** A card that a swipe against the line of reading deletes, and a long press selects. Screen readers get both as actions. */
export function SwipeCard({
	deleteLabel,
	selectLabel,
	isTicked,
	onPress,
	onSelect,
	onDelete,
	children,
}: SwipeCardProps): JSX.Element {
	const isRightToLeft = isMirrored(useLanguage());
	const swipeable = useRef<SwipeableMethods>(null);
	// In a browser, the end of a drag is also a click.
	const isSwiped = useRef(false);

	function handleLongPress({ target }: GestureResponderEvent): void {
		if (isSwiped.current) return;
		// In a browser, lifting the finger would click the checkbox that is under it by then.
		if (Platform.OS === 'web' && target instanceof HTMLElement)
			target.addEventListener('touchend', (lift: Event) => lift.preventDefault());
		onSelect();
	}

	const button = (
		<Touchable
			accessibilityActions={[
				{ name: 'delete', label: deleteLabel },
				{ name: 'select', label: selectLabel },
			]}
			onAccessibilityAction={({ nativeEvent }) =>
				nativeEvent.actionName === 'select' ? onSelect() : void onDelete()
			}
			onPress={() => isSwiped.current || onPress()}
			onLongPress={handleLongPress}
			className="gap-1 p-4 web:select-none"
		>
			{children}
		</Touchable>
	);
	const checkbox = isTicked !== undefined && (
		<CheckRow
			isRepeatable
			isChecked={isTicked}
			onPress={onSelect}
			className="py-4 web:select-none"
		>
			<View className="gap-1">{children}</View>
		</CheckRow>
	);

	return (
		// Swipeable measures its actions as if every layout ran from the left.
		<Direction isRightToLeft={false}>
			<Swipeable
				ref={swipeable}
				enabled={!checkbox}
				overshootLeft={false}
				overshootRight={false}
				renderLeftActions={isRightToLeft ? renderBin : undefined}
				renderRightActions={isRightToLeft ? undefined : renderBin}
				onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
				onSwipeableClose={() => (isSwiped.current = false)}
				onSwipeableWillOpen={() => onDelete().then(() => swipeable.current?.close())}
			>
				<Direction isRightToLeft={isRightToLeft}>
					<Surface className="mx-4 mb-3 p-0">{checkbox || button}</Surface>
				</Direction>
			</Swipeable>
		</Direction>
	);
}
