const MOST_FRAMES = 20;

/** An error's message can quote a name or a note, so the report has only its kind and the places in the code. */
export function crashReport(error: unknown, about: string): string {
  const { name, message, stack = '' } = error instanceof Error ? error : { name: 'Unknown error', message: '' };
  const frames = stack
    .replace(message, '')
    .split('\n')
    .flatMap((line) => {
      const [, caller = 'anonymous', place] = /^\s+at (?:([\w$.<>]+) )?.*(:\d+:\d+)\)?$/.exec(line) ?? [];
      return place ? `at ${caller}${place}` : [];
    });
  return [about, name, ...frames.slice(0, MOST_FRAMES)].join('\n');
}
