import type { Reader } from './reader';

// The host is asked to open this link, so it must be Google's own.
const CONFIRMATION_LINK = /https:\/\/mail(-settings)?\.google\.com\/mail\/(u\/\d+\/)?vf-[\w%.~[\]-]+/;

/** Gmail forwards nothing until a link that it mails to the new address is opened. */
export const gmailReader: Reader = {
  sender: /^forwarding-noreply@google\.com$/,
  read({ text }) {
    const url = CONFIRMATION_LINK.exec(text)?.[0];
    return url ? { is: 'confirmation', url } : { is: 'unreadable', reason: 'It has no confirmation link from Gmail.' };
  },
};
