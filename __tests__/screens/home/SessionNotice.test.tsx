import { screen } from '@testing-library/react-native';
import { EMAIL, LINKED_USER, enterCode } from '../../../test/accountHelpers';
import { buildLockedDecision, buildTask } from '../../../test/builders';
import { press, renderApp } from '../../../test/renderApp';

const task = buildTask();
const decision = buildLockedDecision({ tasks: [task] });

describe('a linked user whose token is refused', () => {
  async function renderRefusedUser() {
    const app = await renderApp({ user: LINKED_USER, decisions: [decision] });
    const restoreServer = app.server.refuse('POST /sync', 401, 'invalid_token');
    await press(task.title, 'checkbox');
    restoreServer();
    return app;
  }

  test('is asked for a code for the same address', async () => {
    await renderRefusedUser();

    await press('Get a new code');

    expect(screen.getByDisplayValue(EMAIL)).toHaveProp('readOnly', true);
  });

  test('is offered an export first', async () => {
    await renderRefusedUser();

    await press('Export my data');

    expect(screen.getByText('Markdown journal')).toBeOnTheScreen();
  });

  test('syncs the queued change after the new code', async () => {
    const { server } = await renderRefusedUser();

    await press('Get a new code');
    await press('Send code');
    await enterCode();

    expect(screen.getByText(decision.title)).toBeOnTheScreen();
    expect(screen.queryByText('Sign in again to sync')).toBeNull();
    expect(server.data.getDecision(decision.id).tasks[0].done).toBe(true);
  });
});

describe('an anonymous user whose identity is lost', () => {
  function renderLostUser() {
    return renderApp({
      decisions: [decision],
      prepare({ server }) {
        server.data.reset();
        server.refuse('POST /sync', 401, 'invalid_token');
        server.refuse('GET /sync', 401, 'invalid_token');
      },
    });
  }

  test('is told so, and keeps the decisions', async () => {
    await renderLostUser();

    expect(screen.getByText('This phone lost its account')).toBeOnTheScreen();
    expect(screen.getByText(decision.title)).toBeOnTheScreen();
  });

  test('can export the decisions', async () => {
    const { services } = await renderLostUser();
    const shareFile = jest.spyOn(services.sharing, 'shareFile');

    await press('Export my data');
    await press(/JSON/);

    expect(JSON.stringify(shareFile.mock.calls)).toContain(decision.title);
  });

  test('can open the e-mail sign-in', async () => {
    await renderLostUser();

    await press('Sign in with e-mail');

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  test('can start fresh after a confirmation', async () => {
    await renderLostUser();

    await press('Start fresh');
    await press('Erase and start fresh');

    expect(screen.getByText('I already have an account')).toBeOnTheScreen();
  });
});
