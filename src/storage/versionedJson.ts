import type { FileStorage } from '@/device';

interface VersionedFile {
  path: string;
  formatVersion: number;
}

interface Envelope<Content> {
  formatVersion: number;
  content: Content;
}

/** Resolves to `null` for a file that is missing, truncated or of another format version. */
export async function readVersionedJson<Content>(
  storage: Pick<FileStorage, 'readText'>,
  { path, formatVersion }: VersionedFile,
): Promise<Content | null> {
  try {
    const envelope = JSON.parse(
      (await storage.readText(path)) ?? '',
    ) as Envelope<Content>;
    return envelope.formatVersion === formatVersion ? envelope.content : null;
  } catch {
    return null;
  }
}

export function writeVersionedJson(
  storage: Pick<FileStorage, 'writeText'>,
  { path, formatVersion }: VersionedFile,
  content: unknown,
): Promise<void> {
  const envelope: Envelope<unknown> = { formatVersion, content };
  return storage.writeText(path, JSON.stringify(envelope));
}
