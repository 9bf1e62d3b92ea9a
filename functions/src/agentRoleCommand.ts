import { emailSchema, systemClock } from '@corsia/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { grantAgentRole, revokeAgentRole } from './account/agentRole';
import { createDatabase } from './core/database';

const USAGE =
  'Usage: npm run agent-role -- <grant|revoke> <email> <project-id>';

const argumentsSchema = z.tuple([
  z.enum(['grant', 'revoke']),
  emailSchema,
  z.string().min(1),
]);

async function runCommand(rawArguments: string[]): Promise<string> {
  const parsed = argumentsSchema.safeParse(rawArguments);
  if (!parsed.success) {
    throw new Error(USAGE);
  }
  const [action, email, projectId] = parsed.data;
  initializeApp({ projectId });
  const context = {
    auth: getAuth(),
    clock: systemClock,
    database: createDatabase(getFirestore()),
  };

  if (action === 'revoke') {
    await revokeAgentRole(context, email);
    return `${email} is no longer an agent.`;
  }
  await grantAgentRole(context, email);
  return `${email} is now an agent. They can set a password at:\n${await context.auth.generatePasswordResetLink(email)}`;
}

runCommand(process.argv.slice(2)).then(
  report => process.stdout.write(`${report}\n`),
  (error: unknown) => {
    process.stderr.write(`${String(error)}\n`);
    process.exitCode = 1;
  },
);
