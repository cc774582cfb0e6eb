import type { EntryView } from '../../entries';
import type { TranscriptView } from '../../transcription/transcriptView';
import type { ReportLabels } from '../labels/reportLabels';
import { getTextDirection } from './direction';
import { html, type Html } from './html';

/** Low enough for wide scripts such as Chinese. */
const MIN_LINE_LENGTH = 45;
const MAX_UNBROKEN_LINE_COUNT = 18;

function splitParagraphs(text: string): string[] {
  return text.split(/[\r\n]+/).filter((paragraph) => paragraph.trim() !== '');
}

/** Each paragraph takes its direction from its own text. */
export function renderParagraphs(text: string, language = ''): Html[] {
  return splitParagraphs(text).map(
    (paragraph) =>
      html`<p class="paragraph" dir="${getTextDirection(paragraph)}" lang="${language}">
        ${paragraph}
      </p>`,
  );
}

/** An edit can remove something that the client must not read, so it hides the spoken words too. */
function getSpokenText({ edited, originalText }: TranscriptView): string {
  return edited ? '' : (originalText ?? '');
}

function describeEmptyTranscript(labels: ReportLabels, transcript: TranscriptView): string {
  if (transcript.status === 'failed') return labels.transcriptFailed;
  return transcript.status === 'done' ? labels.noSpeech : labels.transcriptPending;
}

/** Returns whether the text is short enough to move to the next page in one piece. */
export function isShortTranscript(transcript: TranscriptView | null): boolean {
  if (!transcript) return true;
  const lineCount = splitParagraphs(`${transcript.text}\n${getSpokenText(transcript)}`).reduce(
    (sum, paragraph) => sum + Math.ceil(paragraph.length / MIN_LINE_LENGTH),
    0,
  );
  return lineCount <= MAX_UNBROKEN_LINE_COUNT;
}

export function renderTranscript(labels: ReportLabels, entry: EntryView): Html | null {
  const { transcript } = entry;
  if (!transcript) return null;
  const spokenText = getSpokenText(transcript);
  const isEmpty = transcript.text === '' && !transcript.edited;

  return html`${isEmpty && html`<p class="transcript-status">${describeEmptyTranscript(labels, transcript)}</p>`}
  ${renderParagraphs(transcript.text, entry.transcriptLang)}
  ${
    spokenText &&
    html`<div class="as-spoken">
      <h4>${labels.asSpoken(entry.spokenLang)}</h4>
      ${renderParagraphs(spokenText, entry.spokenLang)}
    </div>`
  }`;
}
