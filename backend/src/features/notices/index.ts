export { createNotices, type NewNotice } from './create-notices';
