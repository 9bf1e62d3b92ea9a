export interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

/**
 * Firestore serves an equality-only query from single-field indexes. The emulator's report omits
 * operators, so this infers them: it lists equality fields first, ascending and in alphabetical
 * order, and a timestamp (`…At`) is always a range or sort field.
 */
function isEqualityOnly({ fields }: CompositeIndex): boolean {
  const fieldPaths = fields.map(field => field.fieldPath);
  return (
    fields.every(
      field => field.order !== 'DESCENDING' && !field.fieldPath.endsWith('At'),
    ) && fieldPaths.join() === fieldPaths.toSorted().join()
  );
}

/** The order of the equality fields, which precede the last field, does not matter. */
function getIndexKey({
  collectionGroup,
  queryScope,
  fields,
}: CompositeIndex): string {
  const fieldKeys = fields.map(
    field => `${field.fieldPath} ${field.order ?? 'CONTAINS'}`,
  );
  return [
    collectionGroup,
    queryScope,
    ...fieldKeys.slice(0, -1).toSorted(),
    fieldKeys.at(-1),
  ].join();
}

function omitDocumentId(index: CompositeIndex): CompositeIndex {
  return {
    ...index,
    fields: index.fields.filter(field => field.fieldPath !== '__name__'),
  };
}

export function findMissingIndexes(
  usedIndexes: CompositeIndex[],
  declaredIndexes: CompositeIndex[],
): CompositeIndex[] {
  const declaredKeys = new Set(
    declaredIndexes.map(omitDocumentId).map(getIndexKey),
  );
  const missingIndexes = usedIndexes
    .map(omitDocumentId)
    .filter(index => index.fields.length > 1 && !isEqualityOnly(index))
    .filter(index => !declaredKeys.has(getIndexKey(index)));
  return [
    ...new Map(
      missingIndexes.map(index => [getIndexKey(index), index]),
    ).values(),
  ];
}
