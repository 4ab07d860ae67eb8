import type { FakeReply } from '../FakeAiService';

export const fakeReplies: FakeReply[] = [];
