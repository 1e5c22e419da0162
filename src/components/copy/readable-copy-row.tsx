import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { JSX } from 'react';

import { LinkRow } from '@/components/ui/rows';
import { COPY_WORDS } from '@/constants/words/copy';
import type { Matter } from '@/types/journal';

interface ReadableCopyRowProps {
	/** Left out, the copy is of the whole journal. */
	readonly matter?: Matter;
}

export function ReadableCopyRow({ matter }: ReadableCopyRowProps): JSX.Element {
	return (
		<LinkRow
			icon={FileText}
			title={COPY_WORDS.action}
			line={COPY_WORDS.actionLine}
			onPress={() => router.navigate(matter ? `/copy?id=${matter.id}` : '/copy')}
		/>
	);
}
