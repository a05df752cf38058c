import type { Reporter } from '@/lib/services';

export interface FakeReporter extends Reporter {
  errors: unknown[];
}

export function createFakeReporter(): FakeReporter {
  const errors: unknown[] = [];
  return { errors, reportError: (error) => errors.push(error) };
}
