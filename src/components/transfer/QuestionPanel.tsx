import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { Answers, Question } from '@/lib/transfer/reading';
import { counted } from '@/lib/words';

type Props = { question: Question; answers: Answers; onAnswer: (answer: Answers) => void };

export function QuestionPanel({
  question: { topic, prompt, options, rows },
  answers,
  onAnswer,
}: Props): ReactNode {
  return (
    <Panel>
      <View>
        <Text variant="rowTitle">{prompt}</Text>
        <Text variant="detail" color="muted">
          The file does not say. Your answer settles {counted(rows.length, 'row')}.
        </Text>
      </View>
      <ChipGroup role="radiogroup" label={prompt}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            checked={answers[topic] === value}
            onPress={() => onAnswer({ [topic]: value })}
          />
        ))}
      </ChipGroup>
    </Panel>
  );
}
