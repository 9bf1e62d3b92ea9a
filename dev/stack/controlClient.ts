import { CONTROL_ORIGIN, FUNCTIONS_BASE_URL } from './addresses';

export const SCHEDULED_JOBS_URL = `${FUNCTIONS_BASE_URL}/scheduledJobs`;

export interface InboxEmail {
  id: string;
  recipients: string[];
  subject: string;
  text: string;
  html: string | null;
}

async function requestJson<Result>(
  method: string,
  url: string,
): Promise<Result> {
  const response = await fetch(url, { method });
  if (!response.ok) {
    throw new Error(
      `${method} ${url} failed with ${response.status}: ${await response.text()}`,
    );
  }
  return (await response.json()) as Result;
}

/** The latest emails, newest first: those to `recipient`, or all when it is omitted. */
export function fetchEmails(recipient = ''): Promise<InboxEmail[]> {
  return requestJson(
    'GET',
    `${CONTROL_ORIGIN}/emails?recipient=${encodeURIComponent(recipient)}`,
  );
}

export function findEmailCode(email: InboxEmail): string | undefined {
  return /(?<![\w/])\d{6}(?!\w)/.exec(email.text)?.[0];
}

export function fetchClockOffsetMs(): Promise<number> {
  return requestJson('GET', `${CONTROL_ORIGIN}/clock`);
}

export async function updateClockOffsetMs(offsetMs: number): Promise<void> {
  await requestJson('PUT', `${CONTROL_ORIGIN}/clock?offsetMs=${offsetMs}`);
}

export function fetchJobNames(): Promise<string[]> {
  return requestJson('GET', SCHEDULED_JOBS_URL);
}

/** Runs the scheduled function `jobName` to completion. */
export async function runJob(jobName: string): Promise<void> {
  await requestJson('POST', `${SCHEDULED_JOBS_URL}?name=${jobName}`);
}

export async function runAllJobs(): Promise<void> {
  for (const jobName of await fetchJobNames()) {
    await runJob(jobName);
  }
}
