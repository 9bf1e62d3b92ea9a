/** Everything under this directory is erased when the customer signs out. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}
