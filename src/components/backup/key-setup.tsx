import type { JSX } from 'react';

import { DamagedKey } from '@/components/backup/damaged-key';
import { KeyField } from '@/components/backup/key-field';
import { KeyPage } from '@/components/backup/key-page';
import { FlowPage } from '@/components/layout/flow-page';
import { PageTitle } from '@/components/layout/page-title';
import { PillButton } from '@/components/ui/pill-button';
import { KEY_WORDS } from '@/constants/words/backup';
import { useKeySetup } from '@/hooks/backup/use-key-setup';

interface KeySetupProps {
	/** The label of the last step's button. */
	readonly verb: string;
	readonly onConfirmed: (key: string) => Promise<void> | void;
	readonly onCancel: () => void;
}

export function KeySetup({ verb, onConfirmed, onCancel }: KeySetupProps): JSX.Element {
	const { step, newKey, goTo, goBack, edits, ...form } = useKeySetup(onConfirmed, onCancel);

	if (step === 'damaged') {
		return (
			<DamagedKey
				onMakeNew={() => goTo('show-new')}
				onTypeKept={() => goTo('type-kept')}
				onBack={goBack}
			/>
		);
	}

	if (step === 'show-new') {
		const next = <PillButton label={KEY_WORDS.kept} onPress={() => goTo('check-new')} />;
		return <KeyPage recoveryKey={newKey} footer={newKey && next} onBack={goBack} />;
	}

	const isNew = step === 'check-new';
	return (
		<FlowPage footer={<PillButton label={verb} onPress={form.submit} />} onBack={goBack}>
			<PageTitle
				title={isNew ? KEY_WORDS.confirmTitle : KEY_WORDS.typeKeptTitle}
				line={isNew ? KEY_WORDS.confirmLine : KEY_WORDS.typeKeptLine}
			/>
			<KeyField
				edits={edits}
				problem={form.failure}
				onEdit={form.forgetFailure}
				onSubmitEditing={form.submit}
			/>
			{isNew && (
				<PillButton
					variant="tertiary"
					label={KEY_WORDS.showAgain}
					onPress={goBack}
					className="self-start"
				/>
			)}
		</FlowPage>
	);
}
