import type { JSX } from 'react';
import { View } from 'react-native';

import { TodaysNote } from '@/components/focus/todays-note';
import { DayDot } from '@/components/log/day-dot';
import { AppText } from '@/components/ui/app-text';
import { PillButton } from '@/components/ui/pill-button';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { useTodaysAnswer } from '@/hooks/focus/use-todays-answer';
import type { LocalDate, Outcome } from '@/types/journal';

const OUTCOMES: readonly Outcome[] = ['stepped', 'skipped'];

interface AnswerPanelProps {
	readonly matterId: string;
	readonly today: LocalDate;
}

export function AnswerPanel({ matterId, today }: AnswerPanelProps): JSX.Element {
	const day = useTodaysAnswer(matterId, today);
	const result = day.isChanging ? undefined : day.entry?.outcome;

	return (
		<View className="gap-5">
			<View>
				{/* Always there, since a browser speaks only changes to a region that it already has. */}
				<View role="status">
					{result && (
						<View className="flex-row items-center gap-3 px-1 pb-3">
							<DayDot outcome={result} />
							<AppText kind="result" className="flex-1">
								{FOCUS_WORDS.results[result]}
							</AppText>
						</View>
					)}
				</View>
				{result ? (
					<View className="flex-row flex-wrap gap-2">
						<PillButton
							variant="tertiary"
							size="sm"
							className="px-4"
							label={FOCUS_WORDS.change}
							onPress={day.toggleChanging}
						/>
						<PillButton
							variant="tertiary"
							size="sm"
							className="px-4"
							label={FOCUS_WORDS.undo}
							onPress={day.undo}
						/>
					</View>
				) : (
					<View className="flex-row flex-wrap gap-3">
						{OUTCOMES.map((outcome) => (
							<PillButton
								key={outcome}
								label={FOCUS_WORDS.answers[outcome]}
								leading={<DayDot outcome={outcome} isOnAccent />}
								onPress={() => day.answer(outcome)}
								className="min-h-18 grow basis-[8.5rem] flex-col justify-start gap-1.5 rounded-4xl px-2 pt-4"
							/>
						))}
						{day.isChanging && (
							<PillButton
								variant="ghost"
								label={FOCUS_WORDS.keep}
								className="w-full"
								onPress={day.toggleChanging}
							/>
						)}
					</View>
				)}
			</View>
			<TodaysNote {...day} />
		</View>
	);
}
