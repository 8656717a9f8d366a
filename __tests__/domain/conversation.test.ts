import {
  countRemainingMessages,
  listConversationItems,
  splitReply,
} from '../../src/domain/conversation';
import { buildMessage } from '../../test/builders';
import { buildReopen } from '../../test/historyBuilders';

test('puts each reopen before its session, even a session without messages', () => {
  const messages = [
    buildMessage({ id: 'first', reopenCount: 0 }),
    buildMessage({ id: 'second', reopenCount: 2 }),
  ];
  const reopens = ['reopen1', 'reopen2', 'reopen3'].map(id =>
    buildReopen({ id }),
  );

  const actual = listConversationItems(messages, reopens).map(item => item.id);

  expect(actual).toEqual(['first', 'reopen1', 'reopen2', 'second', 'reopen3']);
});

test('counts only the current session against the limit', () => {
  const messages = [0, 0, 1].map(reopenCount => buildMessage({ reopenCount }));

  expect(countRemainingMessages(messages, 1)).toBe(59);
});

test.each([
  ['So it is cost.\n\nBy when?', 'So it is cost.', 'By when?'],
  ['By when?', '', 'By when?'],
  ['なるほど。\n\nいつまで？', 'なるほど。', 'いつまで？'],
  ['متى؟', '', 'متى؟'],
  ['You are clear.\n\nLock it.', 'You are clear.\n\nLock it.', ''],
])('splits the reply %j', (text, reflection, question) => {
  expect(splitReply(text)).toEqual({ reflection, question });
});
