import type { Category, Entry } from '@sitelog/protocol';

import { getDefectStatus } from '../../defects/defectStatus';
import type { EntryView } from '../../entries';
import type { ReportLabels } from '../labels/reportLabels';
import { html, joinParts, type Html } from './html';
import type { ReportContent } from './reportContent';

interface TagStyle {
  tone: 'danger' | 'warning' | 'success' | 'info' | 'neutral';
  /** Stroked, in a box of 16 by 16. */
  iconPath: string;
}

const CIRCLE_PATH = 'M1.5 8a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0-13 0';

const TAG_STYLES: Record<Category, TagStyle> = {
  defect: { tone: 'danger', iconPath: 'M3 15V2h10.5l-2 4 2 4H3' },
  progress: { tone: 'success', iconPath: 'M1.5 12l4.5-4.5 3 3L14.5 5M10.5 5h4v4' },
  delay: { tone: 'warning', iconPath: `${CIRCLE_PATH}M8 4.5V8l2.5 1.5` },
  safety: { tone: 'warning', iconPath: 'M8 2l6.5 12h-13zM8 6.5v3M8 11.7v.1' },
  delivery: { tone: 'info', iconPath: 'M8 1.5l6 3v7l-6 3-6-3v-7zM2 4.5l6 3 6-3M8 7.5v7' },
  inspection: {
    tone: 'info',
    iconPath: 'M5.5 3H3v11.5h10V3h-2.5M5.5 1.5h5V4h-5zM6 9.5L7.5 11 10.5 8',
  },
  instruction: { tone: 'info', iconPath: 'M2 6l12-3.5v10L2 9zM5 10v3.5h3V11' },
  visitor: {
    tone: 'neutral',
    iconPath: 'M5 5a3 3 0 1 0 6 0a3 3 0 1 0-6 0M2.5 14.5a5.5 5 0 0 1 11 0',
  },
};
const CLOSED_DEFECT_STYLE: TagStyle = { tone: 'success', iconPath: `${CIRCLE_PATH}M5.5 8l2 2 3-4` };

/** A defect has no number until its entry has synced. */
function formatDefectName(labels: ReportLabels, { defectNumber }: Entry): string {
  return defectNumber === null ? labels.categories.defect : labels.defect.numbered(defectNumber);
}

function renderTag({ tone, iconPath }: TagStyle, label: string): Html {
  return html`<span class="tag tag-${tone}"
    ><svg viewBox="0 0 16 16"><path d="${iconPath}" /></svg>${label}</span
  >`;
}

export function renderCategoryTag({ locale, issueDate }: ReportContent, entry: Entry): Html | null {
  const { labels } = locale;
  const { category, delayMin } = entry;
  if (category === null) return null;
  if (category === 'defect') {
    const status = getDefectStatus(entry, issueDate);
    const label = joinParts([formatDefectName(labels, entry), labels.defect.statuses[status]]);
    return renderTag(status === 'closed' ? CLOSED_DEFECT_STYLE : TAG_STYLES.defect, label);
  }
  const duration = category === 'delay' && delayMin !== null && locale.formatDelay(delayMin);
  return renderTag(TAG_STYLES[category], joinParts([labels.categories[category], duration]));
}

export function renderRepairTag(labels: ReportLabels, { repairedDefect }: EntryView): Html | null {
  if (!repairedDefect) return null;
  const { defectNumber } = repairedDefect;
  const { numberedRepair, unnumberedRepair } = labels.defect;
  const label = defectNumber === null ? unnumberedRepair : numberedRepair(defectNumber);
  return renderTag(CLOSED_DEFECT_STYLE, label);
}
