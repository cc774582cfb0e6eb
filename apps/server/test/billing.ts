export function sendReceipt(account, { receipt }) {
  return account.sendRequest('POST', '/billing/verify', receipt);
}

/** Returns the plan as the account's phones learn it. */
export async function pullPlan(account) {
  return (await account.sendRequest('GET', '/sync/pull')).body.user.plan;
}

/** Creates an account that has bought Pro from `storeMock`. */
export async function createSubscriber(server, storeMock, purchaseFields = {}) {
  const account = await server.createAccount();
  const purchase = storeMock.createPurchase(purchaseFields);
  await sendReceipt(account, purchase);
  return { account, purchase };
}
