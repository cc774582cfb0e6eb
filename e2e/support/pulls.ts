import type { PullResponse } from '../../packages/protocol/src';
import type { Phone } from './phone';

/** Lets `changePage` edit each pulled page, as if another phone had made the changes. */
export function interceptPulls(phone: Phone, changePage: (page: PullResponse) => void) {
  return phone.page.route('**/sync/pull*', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    changePage(json);
    await route.fulfill({ response, json });
  });
}
