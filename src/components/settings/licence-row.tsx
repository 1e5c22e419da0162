import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { JSX } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { ActionRow } from '@/components/ui/rows';

interface LicenceRowProps {
	readonly name: string;
	readonly licence: string;
	/** Null while the row is closed. */
	readonly text: string | null;
	readonly onPress: () => void;
}

export function LicenceRow({ name, licence, text, onPress }: LicenceRowProps): JSX.Element {
	const isOpen = text !== null;
	return (
		<>
			<ActionRow
				title={name}
				line={licence}
				aria-expanded={isOpen}
				trailing={<Glyph icon={isOpen ? ChevronUp : ChevronDown} size={16} />}
				onPress={onPress}
			/>
			{isOpen && (
				<AppText kind="caption" className="px-4 pb-4">
					{text}
				</AppText>
			)}
		</>
	);
}
