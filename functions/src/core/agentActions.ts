import type { AgentContext } from './context';

function pickTargetIds(input: unknown): Record<string, string> {
  const fields: [string, unknown][] = Object.entries(input ?? {});
  return Object.fromEntries(
    fields.filter(
      (field): field is [string, string] =>
        /(^id|Id)$/.test(field[0]) && typeof field[1] === 'string',
    ),
  );
}

/** Keeps only the ids of `input`, so that the record holds no personal data. */
export async function recordAgentAction(
  { agent, clock, database }: AgentContext,
  operation: string,
  input: unknown,
): Promise<void> {
  const reference = database.getCollection('agentActions').doc();
  await reference.create({
    id: reference.id,
    agentId: agent.id,
    operation,
    targetIds: pickTargetIds(input),
    createdAt: clock.getNowMs(),
  });
}
