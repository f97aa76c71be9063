/** Works each answer out once and keeps it. Inputs with the same key must have the same answer. */
export function memoize<Input, Answer>(
  work: (input: Input) => Answer,
  keyOf: (input: Input) => unknown = input => input
): (input: Input) => Answer {
  const answers = new Map<unknown, Answer>();
  return input => {
    const key = keyOf(input);
    let answer = answers.get(key);
    if (answer === undefined) answers.set(key, (answer = work(input)));
    return answer;
  };
}
