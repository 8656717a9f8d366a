import { screen } from '@testing-library/react-native';
import { buildDraft, getTimestampIn } from '../../../test/builders';
import { press, renderApp } from '../../../test/renderApp';

/** "Topic 1" is the most recently active. */
function renderDrafts(count: number, fields = {}) {
  const decisions = Array.from({ length: count }, (_, index) =>
    buildDraft({
      title: `Topic ${index + 1}`,
      lastMessageAt: getTimestampIn(-index),
      ...fields,
    }),
  );
  return renderApp({ decisions });
}

const listTitles = () => screen.getAllByText(/^Topic /);

test('shows the 20 most recently active drafts', async () => {
  await renderDrafts(21);

  expect(listTitles()).toHaveLength(20);
  expect(screen.queryByText('Topic 21')).toBeNull();
});

test('Show more adds the remaining drafts', async () => {
  await renderDrafts(21);

  await press(/Show more/);

  expect(listTitles()).toHaveLength(21);
  expect(screen.queryByText('Show more')).toBeNull();
});

test('Show more adds the remaining drafts that are set aside', async () => {
  await renderDrafts(21, { status: 'abandoned' });
  await press(/Set aside/);

  await press(/Show more/);

  expect(listTitles()).toHaveLength(21);
});
