export type Log = (line: string) => void;

/** An error's kind, code and place. Its message is left out, because PostgreSQL and parsers quote the data in theirs. */
export function describeError(error: unknown): string {
  const {name = 'Error', message = '', code, stack = '', cause} = Object(error) as Partial<Error> & {code?: string};
  const frames = stack.slice(stack.indexOf(message) + message.length).match(/\n +at .*/g) ?? [];
  return cause ? `${name}: ${describeError(cause)}` : [name, code].filter(Boolean).join(' ') + frames.join('');
}
