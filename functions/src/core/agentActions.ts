import { ApiError } from '@corsia/domain';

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

/**
 * Records an agent's action before `runHandler` starts, so that nothing takes effect unrecorded. A
 * refusal deletes the record; any other failure keeps it. It holds only ids, and so no personal data.
 */
export async function runRecordedAction(
  { agent, clock, database }: AgentContext,
  { name, input }: { name: string; input: unknown },
  runHandler: () => Promise<unknown>,
): Promise<unknown> {
  const reference = database.getCollection('agentActions').doc();
  await reference.create({
    id: reference.id,
    agentId: agent.id,
    operation: name,
    targetIds: pickTargetIds(input),
    createdAt: clock.getNowMs(),
  });
  try {
    return await runHandler();
  } catch (error) {
    if (error instanceof ApiError) {
      await reference.delete();
    }
    throw error;
  }
}
