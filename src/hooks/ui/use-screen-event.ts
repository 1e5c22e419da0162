import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls back when the screen is shown or left. The router's `useFocusEffect` draws its caller twice. */
export function useScreenEvent(event: 'focus' | 'blur', onEvent: () => void): void {
	const navigation = useNavigation();
	const handleEvent = useEffectEvent(onEvent);
	useEffect(() => navigation.addListener(event, () => handleEvent()), [navigation, event]);
}
