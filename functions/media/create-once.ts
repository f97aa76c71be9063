import { GrpcStatus, type DocumentData, type DocumentReference } from 'firebase-admin/firestore';

/** Creates a document, or resolves to false if another request already has. */
export const createOnce = (ref: DocumentReference, data: DocumentData): Promise<boolean> =>
  ref.create(data).then(
    () => true,
    error => (error.code === GrpcStatus.ALREADY_EXISTS ? false : Promise.reject(error))
  );
