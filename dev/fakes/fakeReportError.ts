import type { ReportError } from '@/services/types';

export type FakeReportError = ReportError & { errors: unknown[] };

export function createFakeReportError(): FakeReportError {
  const errors: unknown[] = [];
  return Object.assign((error: unknown) => void errors.push(error), { errors });
}
