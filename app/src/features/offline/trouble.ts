import { type Trouble, troubleOf } from '../../data/sync-status';

export interface TroubleWords {
  title: string;
  text: string;
}

const words: Record<Trouble, TroubleWords> = {
  network: { title: 'Offline', text: 'No connection to the server' },
  timeout: { title: 'Slow connection', text: 'The server is taking too long' },
  server: { title: 'Server not answering', text: 'The server is not answering' },
  unreadable: { title: 'Update the app', text: 'This version cannot read your newest records' },
  storage: { title: 'Cannot save', text: 'This phone’s storage may be full' },
  unknown: { title: 'Not up to date', text: 'Something went wrong. The app keeps trying.' },
};

export const troubleWords = (failure: Error): TroubleWords => words[troubleOf(failure)];
