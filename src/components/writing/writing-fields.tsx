import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { WritingField, type WritingFormProps } from '@/components/writing/writing-field';
import { FIELD_NAMES } from '@/constants/words/writing';

interface WritingFieldsProps extends WritingFormProps {
	readonly stepLabel?: string;
}

/** The three fields of the Draft Editor and the Matter Editor. */
export function WritingFields({
	stepLabel = FIELD_NAMES.firstStep,
	...props
}: WritingFieldsProps): JSX.Element {
	return (
		<>
			<WritingField field="title" {...props} />
			<WritingField field="note" {...props} />
			<View className="border-t border-separator pt-5">
				<AppText aria-hidden kind="label" className="px-1">
					{stepLabel}
				</AppText>
				<WritingField field="firstStep" label={stepLabel} {...props} />
			</View>
		</>
	);
}
