import { createAppStore } from '.';
import { chatDraftActions } from './chatDraft.slice';
import { sessionActions } from './session.slice';

test('a field that the stored state lacks takes its initial value', () => {
  const store = createAppStore({ preferences: { language: 'it' } });

  expect(store.getState().preferences).toEqual({
    language: 'it',
    appearance: 'system',
  });
});

test('a nested field that the stored state lacks takes its initial value', () => {
  const store = createAppStore({
    transferForm: { draft: { passengerCounts: { chauffeur: 3 } } },
  });

  expect(store.getState().transferForm.draft.passengerCounts).toEqual({
    chauffeur: 3,
    minibus: 12,
  });
});

test('the end of a session discards the chat draft', () => {
  const store = createAppStore({});
  store.dispatch(chatDraftActions.setText('Hello'));

  store.dispatch(sessionActions.endSession());

  expect(store.getState().chatDraft.text).toBe('');
});
