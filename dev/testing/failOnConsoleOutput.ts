import { format } from 'node:util';

const messages: string[] = [];

function recordMessage(...values: unknown[]): void {
  messages.push(format(...values));
}

// A test that expects a message replaces the method with `jest.spyOn`.
console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output !== '') throw new Error(`Unexpected console.error or console.warn:\n${output}`);
});
