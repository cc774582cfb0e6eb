import { ApiError, getErrorCode, type Billing, type BillingPackage } from '@sitelog/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount, useServices } from '../../shell/servicesContext';

/** How a purchase or restore ended, when it did not end with Pro. */
export type BillingProblem =
  'cancelled' | 'pending' | 'failed' | 'unconfirmed' | 'inUse' | 'nothingToRestore';

type BillingRequest = BillingPackage | 'restore';

async function sendRequest(
  billing: Billing,
  request: BillingRequest,
): Promise<BillingProblem | null> {
  if (request === 'restore') {
    const { plan } = await billing.restore();
    return plan === 'pro' ? null : 'nothingToRestore';
  }
  const outcome = await billing.purchase(request);
  return outcome === 'purchased' ? null : outcome;
}

function classifyError(error: unknown): BillingProblem {
  if (getErrorCode(error) === 'receipt_in_use') return 'inUse';
  // The store has taken the payment by the time that the server is asked.
  return error instanceof ApiError ? 'unconfirmed' : 'failed';
}

export function useBillingMutation(): UseMutationResult<
  BillingProblem | null,
  Error,
  BillingRequest
> {
  const { billing } = useAccount();
  const { reportError } = useServices();
  return useMutation({
    mutationFn: (request) =>
      sendRequest(billing, request).catch((error: unknown) => {
        if (!(error instanceof ApiError)) reportError(error);
        return classifyError(error);
      }),
  });
}

export function usePackagesQuery(): UseQueryResult<BillingPackage[]> {
  const { billing } = useAccount();
  return useQuery({
    queryKey: ['billingPackages'],
    queryFn: () => billing.listPackages(),
    meta: { isExternal: true },
  });
}
