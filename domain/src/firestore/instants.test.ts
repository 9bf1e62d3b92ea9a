import { decodeInstants, encodeInstants } from './instants';

class Timestamp {
  toMillis() {
    return 5_000;
  }
}

test('encodes instants inside arrays and objects', () => {
  expect(encodeInstants({ history: [{ changedAt: 5_000 }] })).toEqual({
    history: [{ changedAt: new Date(5_000) }],
  });
});

test('leaves other numbers and null instants unchanged', () => {
  expect(encodeInstants({ totalCents: 5_000, cancelledAt: null })).toEqual({
    totalCents: 5_000,
    cancelledAt: null,
  });
});

test('leaves bytes unchanged', () => {
  const bytes = new Uint8Array([1, 2]);

  expect(encodeInstants({ bytes }).bytes).toBe(bytes);
});

test('decodes Timestamps inside arrays and objects', () => {
  expect(decodeInstants({ history: [{ changedAt: new Timestamp() }] })).toEqual(
    { history: [{ changedAt: 5_000 }] },
  );
});
