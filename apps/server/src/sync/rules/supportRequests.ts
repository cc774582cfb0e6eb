import type { SupportRequest } from '@sitelog/protocol';

import { queueSupportEmails } from '../../support/queue';
import type { CreateRule, RuleContext } from './createRule';

export function loadSupportRequestRule({
  transaction,
  batch,
  jobQueue,
}: RuleContext): CreateRule<SupportRequest> {
  const acceptedIds: string[] = [];
  return {
    acceptRow(request) {
      acceptedIds.push(request.id);
      return { ...request, priority: batch.user.plan === 'pro' };
    },
    async finish() {
      if (acceptedIds.length === 0) return;
      await queueSupportEmails(transaction, jobQueue, batch.user.id, acceptedIds);
    },
  };
}
