import { createErrorResponse, createNetworkError } from '../syncFixtures';

/** Each takes `sendRequest(isDelivered, changes)`, and returns or throws what the phone gets. */
export const FAULTS = {
  lostRequest: () => Promise.reject(createNetworkError()),
  async lostResponse(sendRequest) {
    await sendRequest(false);
    throw createNetworkError();
  },
  async repeatedRequest(sendRequest) {
    await sendRequest(false);
    return sendRequest(true);
  },
  /** The request arrives once more, when `deliverDelayedRequests` says so. */
  delayedDuplicate(sendRequest, _request, delayedRequests) {
    delayedRequests.push(() => sendRequest(false));
    return sendRequest(true);
  },
  async interruptedUpload(sendRequest, { method, body }) {
    if (method === 'PUT') await sendRequest(false, { body: body.slice(0, body.length / 2 + 1) });
    throw createNetworkError();
  },
  serverError: () => createErrorResponse('internal_error'),
  async serverErrorAfterCommit(sendRequest) {
    await sendRequest(false);
    return createErrorResponse('internal_error');
  },
  gatewayError: () => new Response('Bad Gateway', { status: 502 }),
};

async function observeResponse(model, request, response, isDelivered) {
  if (!response.ok) return;
  if (request.path === '/sync/push') {
    const { results } = await response.clone().json();
    for (const [index, mutation] of JSON.parse(request.body).mutations.entries()) {
      if (results[index].status === 'applied') model.recordAppliedMutation(mutation, isDelivered);
      if (results[index].code === 'row_changed') model.keptOriginalIds.add(mutation.rowId);
    }
  } else if (request.method === 'PUT' && (await response.clone().json()).uploadedAt) {
    model.confirmedFileIds.add(request.path.match(/([\w-]+)\.\w+\?/)[1]);
  }
}

/** Routes the phone's requests through its queue of `faults`, each for paths with one prefix. */
export function connectNetwork(phone, model, delayedRequests) {
  phone.faults = [];
  phone.interceptRequests((request, sendToServer) => {
    async function sendRequest(isDelivered, changes = {}) {
      // Without the signal, closing the app waits for the answer, so no request outlives its step.
      const response = await sendToServer({ signal: undefined, ...changes });
      await observeResponse(model, request, response, isDelivered);
      if (!isDelivered) await response.arrayBuffer();
      return response;
    }

    const fault = phone.faults.find(
      ({ path, count }) => count > 0 && request.path.startsWith(path),
    );
    if (!fault) return sendRequest(true);
    fault.count -= 1;
    return FAULTS[fault.kind](sendRequest, request, delayedRequests);
  });
}
