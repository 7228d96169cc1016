import { SECOND_MS } from '@ekraah/core/time';
import { socketServer } from '@ekraah/test/socket-server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { closeApp, mockBackend, renderApp, TEST_USER } from '../../../test/render-app';

// jest-expo's mock of this module returns no value.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const RIDE_ID = '0199c5a0-0000-7000-8000-0000000000aa';

function createMessage(sequence, text) {
  const sentAt = new Date(sequence * SECOND_MS).toISOString();
  const sender = { senderId: 'driver', senderName: 'Arjun' };
  return { id: text, clientId: text, rideId: RIDE_ID, ...sender, sequence, text, sentAt };
}

/** `items` is the server's answer to each request for messages, newest first. */
function mockMessages(items) {
  mockBackend({
    'GET /me': { data: TEST_USER },
    [`GET /rides/${RIDE_ID}/messages`]: { data: { items, nextCursor: null } },
  });
}

async function openChat() {
  jest.spyOn(Linking, 'getInitialURL').mockReturnValueOnce(`ekraah://rides/${RIDE_ID}/chat`);
  mockMessages([createMessage(1, 'Hello')]);
  renderApp();
  await screen.findByText('Hello');
}

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText(text);
}

function listSentMessages() {
  return socketServer.listPayloads('chat:send');
}

it('fetches the message of a lost event', async () => {
  await openChat();
  const latestMessage = createMessage(3, 'Latest');
  mockMessages([latestMessage, createMessage(2, 'Lost')]);

  await act(async () => socketServer.replayEvents([['chat:message', latestMessage]]));

  expect(await screen.findByText('Lost')).toBeOnTheScreen();
});

it('shows a repeated event once', async () => {
  await openChat();
  const event = ['chat:message', createMessage(2, 'Repeated')];

  await act(async () => socketServer.replayEvents([event, event]));

  expect(await screen.findAllByText('Repeated')).toHaveLength(1);
});

it('sends queued messages in order after a restart, with the chat closed', async () => {
  await openChat();
  await sendText('First');
  await sendText('Second');
  await waitFor(async () => expect(await AsyncStorage.getItem('query-cache')).toContain('Second'));
  await closeApp();

  socketServer.acceptConnections();
  renderApp();

  await waitFor(() =>
    expect(listSentMessages()).toMatchObject([{ text: 'First' }, { text: 'Second' }]),
  );
});

it('retries a failed message with the same clientId', async () => {
  socketServer.acceptConnections();
  socketServer.refuseNextEvent('unavailable');
  await openChat();

  await sendText('First');

  await waitFor(() => expect(listSentMessages()).toHaveLength(2));
  expect(listSentMessages()[1]).toEqual(listSentMessages()[0]);
});

it('keeps the text of a refused message', async () => {
  socketServer.acceptConnections();
  socketServer.refuseNextEvent('chat_read_only');
  await openChat();

  await sendText('Too late');

  await screen.findByText('Not sent: the chat has closed');
  expect(screen.getByText('Too late')).toBeOnTheScreen();
});
