import {createChangeSubscription} from './changeSubscription';

function startSubscription() {
  const openSocket = jest.fn().mockImplementation(() => ({close: jest.fn()}));
  const onChange = jest.fn();
  const subscription = createChangeSubscription(openSocket, onChange);
  subscription.start();
  const getSocket = () => openSocket.mock.results.at(-1)?.value;
  return {
    subscription,
    openSocket,
    onChange,
    getSocket,
    sendRevision: (revision: number) => getSocket().onmessage({data: JSON.stringify({revision})}),
    dropConnection: () => getSocket().onclose(),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('reports no change for the first revision', () => {
  const {sendRevision, onChange} = startSubscription();

  sendRevision(7);

  expect(onChange).not.toHaveBeenCalled();
});

it('reports a new revision', () => {
  const {sendRevision, onChange} = startSubscription();
  sendRevision(7);

  sendRevision(8);

  expect(onChange).toHaveBeenCalledTimes(1);
});

it.each([
  [7, 0],
  [9, 1],
])('after reconnecting from revision 7 to %d, reports %d changes', (revision, expectedCount) => {
  const {sendRevision, dropConnection, onChange} = startSubscription();
  sendRevision(7);

  dropConnection();
  jest.runOnlyPendingTimers();
  sendRevision(revision);

  expect(onChange).toHaveBeenCalledTimes(expectedCount);
});

it('doubles the reconnect delay up to a minute', () => {
  const {dropConnection} = startSubscription();

  const delaysMs = Array.from({length: 8}, () => {
    const startTime = Date.now();
    dropConnection();
    jest.runOnlyPendingTimers();
    return Date.now() - startTime;
  });

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

it('does not reconnect after it is stopped', () => {
  const {subscription, dropConnection, openSocket} = startSubscription();
  dropConnection();

  subscription.stop();
  jest.runOnlyPendingTimers();

  expect(openSocket).toHaveBeenCalledTimes(1);
});

it('closes a socket that opens after the subscription has stopped', () => {
  const {subscription, getSocket} = startSubscription();
  subscription.stop();
  getSocket().close.mockClear();

  getSocket().onopen();

  expect(getSocket().close).toHaveBeenCalledTimes(1);
});
