import type { Notice } from '@ekraah/core/entities';

/** Reports each notice as new at most once, although several channels deliver it. */
export class NoticeTracker {
  private readonly reportedIds = new Set<string>();
  /** The notices of the first poll, which predate this run of the app. */
  private initialIds: Set<string> | undefined;

  /** Returns the new ones among notices that were pushed as they were created. */
  trackPushed(notices: Notice[]): Notice[] {
    const newNotices = notices.filter(({ id }) => !this.reportedIds.has(id));
    for (const { id } of newNotices) this.reportedIds.add(id);
    return newNotices;
  }

  /** Returns the new ones among the notices of a poll. */
  trackPolled(notices: Notice[]): Notice[] {
    const initialIds = (this.initialIds ??= new Set(notices.map(({ id }) => id)));
    return this.trackPushed(notices.filter(({ id }) => !initialIds.has(id)));
  }
}
