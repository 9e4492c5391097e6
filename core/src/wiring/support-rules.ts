import { messageRule, threadRule } from '../messages/message-rules';

export const supportRules = { messages: messageRule, threads: threadRule };
