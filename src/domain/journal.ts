import { parseISO } from 'date-fns/parseISO';
import type { DecisionStatus, Message, Reopen, Task } from '../types/records';
import { formatCount, formatDate } from '../utils/formatting';
import type { DataExport, ExportedDecision, UnsentMessage } from './dataExport';
import { CATEGORY_LABELS } from './decision';
import { getProfile } from './decisionTypeProfiles';
import { escapeMarkdown, quoteMarkdown } from './markdown';
import { OUTCOME_LABELS } from './outcome';

/** A Markdown block, or null for one that is left out. */
type Block = string | null;

const STATUS_LABELS: Record<DecisionStatus, string> = {
  draft: 'Still deciding',
  locked: 'Locked',
  reopened: 'Reopened',
  closed: 'Closed',
  abandoned: 'Set aside',
};

/** Returns the export as a Markdown document. All text from the user or the coach is escaped. */
export function formatJournal(data: DataExport): string {
  const type = data.user?.decisionType;
  const titles = new Map(data.decisions.map(({ id, title }) => [id, title]));
  const document = joinBlocks([
    '# Firmday journal',
    `${formatCount(
      data.decisions.length,
      'decision',
    )}, exported ${formatFullDate(data.exportedAt)}.`,
    type
      ? `Decision type: **${getProfile(type).name}**. ${
          getProfile(type).description
        }`
      : null,
    ...data.decisions.map(formatDecision),
    formatSection(
      '## Unsent messages',
      data.unsentMessages.map(message =>
        formatUnsentMessage(message, titles.get(message.decisionId)),
      ),
    ),
  ]);
  return `${document}\n`;
}

function formatDecision(decision: ExportedDecision): string {
  const { summary, outcome } = decision;
  return joinBlocks([
    `## ${escapeMarkdown(decision.title)}`,
    formatFacts(decision),
    formatQuote(
      decision.status === 'reopened' ? 'Last choice' : 'Choice',
      decision.chosenOption,
    ),
    formatQuote('Reasoning', decision.reasoning),
    formatQuote('Options', summary?.options.join('\n')),
    formatQuote('What matters', summary?.criteria.join('\n')),
    formatQuote('Expected result', decision.expectedResult),
    formatQuote('If it gets hard', summary?.contingencyPlan),
    formatSection('### Tasks', [decision.tasks.map(formatTask).join('\n')]),
    ...decision.reopens.map(formatReopen),
    outcome &&
      formatSection('### Outcome', [
        `${OUTCOME_LABELS[outcome.result].title}, value ${outcome.value}/5.`,
        formatQuote('Note', outcome.note),
      ]),
    formatSection('### Conversation', decision.messages.map(formatMessage)),
  ]);
}

function formatFacts(decision: ExportedDecision): string {
  const { lockedAt, deadline, closedAt, confidence } = decision;
  return [
    `Status: ${STATUS_LABELS[decision.status]}`,
    `Category: ${CATEGORY_LABELS[decision.category]}`,
    `Started: ${formatFullDate(decision.createdAt)}`,
    lockedAt && `Locked: ${formatFullDate(lockedAt)}`,
    deadline && `Deadline: ${formatFullDate(deadline)}`,
    closedAt && `Closed: ${formatFullDate(closedAt)}`,
    confidence && `Expected follow-through: ${confidence}%`,
  ]
    .filter(Boolean)
    .map(fact => `- ${fact}`)
    .join('\n');
}

function formatTask({ title, doneAt, scheduledAt }: Task): string {
  const text = escapeMarkdown(title);
  if (doneAt) {
    return `- [x] ${text} (done ${formatFullDate(doneAt)})`;
  }
  return scheduledAt
    ? `- [ ] ${text} (scheduled for ${formatFullDate(scheduledAt)})`
    : `- [ ] ${text}`;
}

function formatReopen(reopen: Reopen): Block {
  return formatSection(`### Reopened ${formatFullDate(reopen.createdAt)}`, [
    `It was locked on ${formatFullDate(
      reopen.previousLockedAt,
    )} and due on ${formatFullDate(reopen.previousDeadline)}.`,
    formatQuote('Reason', reopen.reason),
    formatQuote('Earlier choice', reopen.previousOption),
    formatQuote('Earlier reasoning', reopen.previousReasoning),
  ]);
}

function formatMessage({ role, text }: Message): Block {
  return formatQuote(role === 'user' ? 'You' : 'Coach', text);
}

function formatUnsentMessage(
  { text, updatedAt }: UnsentMessage,
  decisionTitle = 'New decision',
): string {
  return joinBlocks([
    `### ${escapeMarkdown(decisionTitle)}`,
    formatQuote(formatFullDate(updatedAt), text),
  ]);
}

function formatQuote(label: string, text: string | null | undefined): Block {
  return text ? joinBlocks([`**${label}**`, quoteMarkdown(text)]) : null;
}

function formatSection(heading: string, blocks: Block[]): Block {
  const body = joinBlocks(blocks);
  return body ? joinBlocks([heading, body]) : null;
}

function joinBlocks(blocks: Block[]): string {
  return blocks.filter(Boolean).join('\n\n');
}

/** `isoText` is an instant or a calendar date; `parseISO` reads the latter as local. */
function formatFullDate(isoText: string): string {
  return formatDate(parseISO(isoText), 'withYear');
}
