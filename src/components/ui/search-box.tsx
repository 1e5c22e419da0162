import { SearchField } from 'heroui-native/search-field';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type JSX, useState } from 'react';

import { Glyph } from '@/components/ui/glyph';
import { IconButton } from '@/components/ui/icon-button';
import { Message } from '@/components/ui/message';
import { TextBox, type TextBoxProps } from '@/components/ui/text-box';
import { LONGEST_QUERY } from '@/constants/limits';
import { SEARCH_WORDS } from '@/constants/words/search';
import { classNames } from '@/utils/class-names';

interface SearchBoxProps extends Pick<TextBoxProps, 'variant'> {
	readonly label: string;
	readonly onSearch: (typed: string) => void;
}

/** Holds what is typed itself, so that a key redraws nothing around it. */
export function SearchBox({ label, variant, onSearch }: SearchBoxProps): JSX.Element {
	const [typed, setTyped] = useState('');
	const [isRefused, setIsRefused] = useState(false);
	const [focusRequest, setFocusRequest] = useState<object | null>(null);

	function handleEdit(text: string): void {
		setTyped(text);
		onSearch(text);
	}

	function handleClear(): void {
		handleEdit('');
		setIsRefused(false);
		setFocusRequest({});
	}

	return (
		<SearchField className="gap-2">
			<SearchField.Group>
				<SearchField.SearchIcon className="ms-1">
					<Glyph icon={Search} size={16} />
				</SearchField.SearchIcon>
				{/* HeroUI's own input is a controlled one, and takes a paste of any size. */}
				<TextBox
					role="searchbox"
					aria-label={label}
					placeholder={label}
					variant={variant}
					enterKeyHint="search"
					autoCapitalize="none"
					autoCorrect={false}
					text={typed}
					onEdit={handleEdit}
					onRefusal={setIsRefused}
					focusRequest={focusRequest}
					className={classNames('min-w-0 flex-1 ps-11', typed !== '' && 'pe-12')}
				/>
				{typed !== '' && (
					<IconButton
						icon={X}
						label={SEARCH_WORDS.clear}
						onPress={handleClear}
						className="absolute inset-e-0"
					/>
				)}
			</SearchField.Group>
			{(isRefused || typed.length > LONGEST_QUERY) && (
				<Message isProblem text={SEARCH_WORDS.tooLong(LONGEST_QUERY)} />
			)}
		</SearchField>
	);
}
