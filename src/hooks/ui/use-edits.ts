import { useState } from 'react';

import { Edits } from '@/utils/edits';

export function useEdits<Field extends string = 'text'>(): Edits<Field> {
	return useState(() => new Edits<Field>())[0];
}
