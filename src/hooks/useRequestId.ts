import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

export function createRequestId(): string {
  return `request-${nanoid()}`;
}

/** An id that every retry of one request repeats, and a function that starts the next request. */
export function useRequestId(): [
  requestId: string,
  renewRequestId: () => void,
] {
  const [requestId, setRequestId] = useState(createRequestId);
  return [requestId, () => setRequestId(createRequestId())];
}
