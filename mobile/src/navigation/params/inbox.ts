export type InboxParams = {
  Inbox: undefined;
};
