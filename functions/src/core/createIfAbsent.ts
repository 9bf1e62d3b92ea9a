import {
  type DocumentReference,
  GrpcStatus,
  type WithFieldValue,
} from 'firebase-admin/firestore';

/** Resolves to false, and changes nothing, when the document already exists. */
export async function createIfAbsent<Model>(
  reference: DocumentReference<Model>,
  model: WithFieldValue<Model>,
): Promise<boolean> {
  try {
    await reference.create(model);
    return true;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) {
      return false;
    }
    throw error;
  }
}
