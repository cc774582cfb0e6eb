import { timeoutManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../i18n/i18n';
import { QueryProvider } from './QueryProvider';
import { ServicesContext } from './servicesContext';

function renderMutation(mutationFn) {
  const i18n = createI18n();
  return renderHook(() => ({ mutation: useMutation({ mutationFn }), client: useQueryClient() }), {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={{}}>
          <QueryProvider>{children}</QueryProvider>
        </ServicesContext>
      </I18nextProvider>
    ),
  });
}

it('starts no timer for a mutation that outlives its screen', () => {
  const { result, unmount } = renderMutation(() => new Promise(() => undefined));
  act(() => result.current.mutation.mutate());
  const startTimer = jest.spyOn(timeoutManager, 'setTimeout');

  unmount();

  expect(startTimer).not.toHaveBeenCalled();
});

it('keeps no settled mutation in the cache', async () => {
  const { result } = renderMutation(async () => 'saved');

  await act(() => result.current.mutation.mutateAsync());

  expect(result.current.client.getMutationCache().getAll()).toEqual([]);
});
