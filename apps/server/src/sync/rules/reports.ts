import { AUDIO_LINK_LIFETIME_DAYS, type Report } from '@sitelog/protocol';
import { addHours, min } from 'date-fns';

import { audioLinks } from '../../audioLinks/schema';
import type { CreateRule, RuleContext } from './createRule';

/** Registers each report's audio link. The first report to bring a token owns it. */
export function loadReportRule({
  transaction,
  batch,
  receivedAt,
}: RuleContext): CreateRule<Report> {
  const links: (typeof audioLinks.$inferInsert)[] = [];
  return {
    acceptRow(report) {
      if (report.audioLinkToken !== null) {
        // The PDF prints a date counted from createdAt, which a fast device clock must not extend.
        const startTime = min([report.createdAt, receivedAt]);
        links.push({
          token: report.audioLinkToken,
          userId: batch.user.id,
          reportId: report.id,
          expiresAt: addHours(startTime, AUDIO_LINK_LIFETIME_DAYS * 24).toISOString(),
        });
      }
      return report;
    },
    async finish() {
      if (links.length === 0) return;
      await transaction.insert(audioLinks).values(links).onConflictDoNothing();
    },
  };
}
