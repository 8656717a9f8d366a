import { buildDataExport } from '../../src/domain/dataExport';
import { formatJournal } from '../../src/domain/journal';
import { formatDate } from '../../src/utils/formatting';
import {
  buildClosedDecision,
  buildDraft,
  buildLockedDecision,
  buildMessage,
  buildTask,
  getTimestampIn,
} from '../../test/builders';
import { buildReopen } from '../../test/historyBuilders';

function renderJournal(decisions, source) {
  const data = buildDataExport(
    {
      user: null,
      decisions,
      conversations: new Map(),
      drafts: [],
      rejections: [],
      ...source,
    },
    new Date(),
  );
  return formatJournal(data);
}

test('lists decisions newest first', () => {
  const journal = renderJournal([
    buildDraft({ title: 'Older', createdAt: getTimestampIn(-2) }),
    buildDraft({ title: 'Newer', createdAt: getTimestampIn(-1) }),
  ]);

  expect(journal.match(/^## .*/gm)).toEqual(['## Newer', '## Older']);
});

test('leaves out the sections that a draft does not have', () => {
  expect(renderJournal([buildDraft()])).not.toMatch(/###|\*\*|null|undefined/);
});

test('writes the deadline as the local calendar date', () => {
  const journal = renderJournal([
    buildLockedDecision({ deadline: '2027-03-10' }),
  ]);

  expect(journal).toContain(
    `Deadline: ${formatDate(new Date(2027, 2, 10), 'withYear')}`,
  );
});

test('writes tasks as a checklist', () => {
  const tasks = [
    buildTask({ title: 'Call', done: true }),
    buildTask({ title: 'Sign' }),
  ];

  expect(renderJournal([buildLockedDecision({ tasks })])).toMatch(
    /- \[x\] Call \(done .+\)\n- \[ \] Sign\n/,
  );
});

test('writes every text field, escaped', () => {
  let fieldCount = 0;
  const buildText = () => `<b>field${++fieldCount}</b>`;
  const decision = buildClosedDecision(
    {
      title: buildText(),
      chosenOption: buildText(),
      reasoning: buildText(),
      expectedResult: buildText(),
      summary: {
        options: [buildText()],
        criteria: [buildText()],
        contingencyPlan: buildText(),
      },
      tasks: [buildTask({ title: buildText() })],
      reopens: [
        buildReopen({
          reason: buildText(),
          previousOption: buildText(),
          previousReasoning: buildText(),
        }),
      ],
    },
    { note: buildText() },
  );
  const messages = ['user', 'coach'].map(role =>
    buildMessage({ role, text: buildText() }),
  );

  const journal = renderJournal([decision], {
    conversations: new Map([[decision.id, messages]]),
    drafts: [
      { decisionId: 'new', text: buildText(), updatedAt: getTimestampIn(0) },
    ],
  });

  expect(journal.match(/\\<b\\>field\d+\\<\/b\\>/g)).toHaveLength(fieldCount);
});
