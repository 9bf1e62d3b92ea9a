import { readFileSync } from 'node:fs';
import {
  findMissingIndexes,
  type CompositeIndex,
  type IndexField,
} from './indexes';

const INDEXES_PATH = 'firestore.indexes.json';

interface IndexUsage {
  reports?: {
    index: { name: string; queryScope: string; fields: IndexField[] };
  }[];
}

async function fetchUsedIndexes(
  firestoreOrigin: string,
  projectId: string,
): Promise<CompositeIndex[]> {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `${firestoreOrigin}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok) {
    throw new Error(
      `indexUsage of ${projectId} failed with ${response.status}`,
    );
  }
  const { reports = [] } = (await response.json()) as IndexUsage;

  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name
      .replace(`${database}/collectionGroups/`, '')
      .replace('/indexes/_', ''),
    queryScope,
    fields,
  }));
}

/** The emulator runs any query, whereas production refuses one whose composite index is missing. */
export async function assertIndexesDeclared(
  firestoreOrigin: string,
  projectId: string,
): Promise<void> {
  const { indexes } = JSON.parse(readFileSync(INDEXES_PATH, 'utf8')) as {
    indexes: CompositeIndex[];
  };
  const missingIndexes = findMissingIndexes(
    await fetchUsedIndexes(firestoreOrigin, projectId),
    indexes,
  );

  if (missingIndexes.length > 0) {
    const lines = missingIndexes.map(index => JSON.stringify(index));
    throw new Error(
      `${INDEXES_PATH} lacks indexes that queries used:\n${lines.join(',\n')}`,
    );
  }
}
