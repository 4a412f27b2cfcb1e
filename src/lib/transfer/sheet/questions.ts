import type { Answers, Question } from '../reading';

export type ColumnText = { header: string; cells: string[] };

/** Gives the user's answer or, until there is one, the first option. */
export type Ask = <Topic extends keyof Answers>(
  topic: Topic,
  prompt: string,
  options: { value: Required<Answers>[Topic]; label: string }[],
) => Required<Answers>[Topic];

/** Asks once for each topic, with the first cell that raises it, and notes every row that depends on the answer. */
export function questionnaire(answers: Answers): { questions: Question[]; askAbout: (row: number) => Ask } {
  const questions: Question[] = [];
  return {
    questions,
    askAbout: (row) => (topic, prompt, options) => {
      const question = questions.find((asked) => asked.topic === topic) ?? {
        topic,
        prompt,
        options,
        rows: [],
      };
      if (question.rows.push(row) === 1) questions.push(question);
      return (answers[topic] ?? question.options[0]?.value) as (typeof options)[number]['value'];
    },
  };
}
