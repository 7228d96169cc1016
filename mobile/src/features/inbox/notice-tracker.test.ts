import { NoticeTracker } from './notice-tracker';

const OLD_NOTICE = { id: 'old' };
const NEW_NOTICE = { id: 'new' };

function createStartedTracker() {
  const tracker = new NoticeTracker();
  tracker.trackPolled([OLD_NOTICE]);
  return tracker;
}

describe('NoticeTracker', () => {
  it('reports nothing from the first poll', () => {
    expect(new NoticeTracker().trackPolled([OLD_NOTICE])).toEqual([]);
  });

  it('reports a notice that a later poll finds', () => {
    expect(createStartedTracker().trackPolled([NEW_NOTICE, OLD_NOTICE])).toEqual([NEW_NOTICE]);
  });

  it('reports a notice once when two channels push it', () => {
    const tracker = createStartedTracker();

    expect(tracker.trackPushed([NEW_NOTICE])).toEqual([NEW_NOTICE]);
    expect(tracker.trackPushed([NEW_NOTICE])).toEqual([]);
  });

  it('does not report a pushed notice again after a poll', () => {
    const tracker = createStartedTracker();
    tracker.trackPushed([NEW_NOTICE]);

    expect(tracker.trackPolled([NEW_NOTICE, OLD_NOTICE])).toEqual([]);
  });

  it('reports a pushed notice that the first poll found first', () => {
    const tracker = new NoticeTracker();
    tracker.trackPolled([NEW_NOTICE]);

    expect(tracker.trackPushed([NEW_NOTICE])).toEqual([NEW_NOTICE]);
  });
});
