import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type JSX, useState } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/ui/glyph';
import { IconButton } from '@/components/ui/icon-button';
import { Message } from '@/components/ui/message';
import { TextBox, type TextBoxProps } from '@/components/ui/text-box';
import { LONGEST_QUERY } from '@/constants/limits';
import { SEARCH_WORDS } from '@/constants/words/search';

interface SearchBoxProps extends Pick<TextBoxProps, 'text' | 'onEdit' | 'variant'> {
	readonly label: string;
}

export function SearchBox({ label, ...box }: SearchBoxProps): JSX.Element {
	const [isRefused, setIsRefused] = useState(false);
	const [focusRequest, setFocusRequest] = useState<object | null>(null);

	function handleClear(): void {
		box.onEdit('');
		setFocusRequest({});
	}

	return (
		<View className="gap-2">
			<View className="justify-center">
				<TextBox
					role="searchbox"
					aria-label={label}
					placeholder={label}
					enterKeyHint="search"
					autoCapitalize="none"
					autoCorrect={false}
					focusRequest={focusRequest}
					onRefusal={setIsRefused}
					className={box.text ? 'pr-12 pl-11' : 'pl-11'}
					{...box}
				/>
				<View className="pointer-events-none absolute left-4">
					<Glyph icon={Search} size={16} />
				</View>
				{box.text !== '' && (
					<IconButton
						icon={X}
						label={SEARCH_WORDS.clear}
						onPress={handleClear}
						className="absolute right-0"
					/>
				)}
			</View>
			{(isRefused || box.text.length > LONGEST_QUERY) && (
				<Message isProblem text={SEARCH_WORDS.tooLong(LONGEST_QUERY)} />
			)}
		</View>
	);
}
