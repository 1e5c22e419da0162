import { useEffect, useEffectEvent, useState } from 'react';

import type LICENCES from '@/constants/licences.json';
import { SETTINGS_WORDS } from '@/constants/words/settings';
import { type Task, useTask } from '@/hooks/ui/use-task';

type Licences = typeof LICENCES;

/** Their texts are long, so they load with their page and not at launch. */
export function useLicences(): Licences & { readonly task: Task } {
	const task = useTask();
	const [licences, setLicences] = useState<Licences>({ packages: [], paragraphs: [] });

	const load = useEffectEvent(() =>
		task.run(SETTINGS_WORDS.openingLicences, async () =>
			setLicences((await import('@/constants/licences.json')).default),
		),
	);
	useEffect(() => void load(), []);

	return { ...licences, task };
}
