import { beforeAll, expect, test } from 'vitest';
import { testServer } from '../../../test/server';

const server = testServer();
let host: Awaited<ReturnType<typeof server.newHost>>;

async function createHost(carNames) {
  const newHost = await server.newHost();
  for (const name of carNames) await newHost.post('/vehicles', { name });
  return newHost;
}

async function getAnswer(body, sender = host) {
  await sender.post('/messages', { body });
  return (await sender.list('/messages')).at(-1);
}

beforeAll(async () => {
  host = await createHost(['White Sienna', 'BMW X3']);
});

test.each([
  ['How much did the Tesla earn last year?', 'tesla'],
  ['tesla profit', 'tesla'],
  ['What did my Teslas make in December?', 'tesla'],
  ['how did the tesla model y do in november', 'tesla model y'],
  ['How much did the Honda Civic make?', 'honda civic'],
  ['camry earnings this month', 'camry'],
  ['What did the Corolla make last month?', 'corolla'],
  ['How much did I spend on gas for the Jeep last month?', 'jeep'],
  ['how much has the F-150 made', 'f 150'],
  ['What is unpaid on the Mustang?', 'mustang'],
  ['Is anything due on the van?', 'van'],
  ['How much did Betsy earn last year?', 'betsy'],
  ['What was Betsy’s profit in 2026?', 'betsy'],
  ['profit for betsy last month', 'betsy'],
  ['How much did I spend on the Ridgeline last year?', 'ridgeline'],
  ['How much did the blue car make last year?', 'blue'],
  ['how much did the black one earn', 'black'],
  ['how much is the Bolt making', 'bolt'],
  ['tell me what the Taurus earned', 'taurus'],
  ['how much did XYZ-9911 make last year', 'xyz 9911'],
])('“%s” is answered with no such car', async (question, expectedName) => {
  expect((await getAnswer(question)).body).toContain(`I found no car called “${expectedName}”,`);
});

test.each([
  'how much did the business make',
  'what did my cars earn in the summer',
  'How much did the fleet earn last year?',
  'How much did my company make in 2026?',
  'how much did the whole operation make last year',
  'how much money did my side hustle make last year',
  'How much did our vehicles bring in last month?',
  'what did my rentals earn this year',
  'how much did we make in December',
  'how much did I roughly make last year',
  'How much did everything cost last month?',
  'how much did all of them earn last year',
  'What’s my profit?',
  'what was last month’s profit',
  'overall profit last year',
  'profit for the year',
  'profit for the entire year 2026',
  'how much did I make over the holidays',
  'How much did I make from Turo last year?',
  'How much did I make on the platform last year?',
  'how much did the insurance cost last year',
  'how much did petrol cost last month',
  'how much did I spend on the detailing last month',
  'how much did carsharing earn',
  'how much did u make',
  'what were my cumulative earnings last year',
  'profit for the first half of 2026',
  'Is anything due on my cars?',
  'How much did I spend on white paint last year?',
])('“%s” is answered for the whole fleet', async (question) => {
  const { body } = await getAnswer(question);
  expect(body).toContain('your whole fleet');
  expect(body).not.toContain('I found no car');
});

test.each([
  ['How much did the BMW earn last year?', 'BMW X3'],
  ['How much did the white one make last year?', 'White Sienna'],
  ['How much did the Toyota Sienna make last year?', 'White Sienna'],
])('“%s” finds the car by a part of its name', async (question, expectedName) => {
  expect((await getAnswer(question)).body).toContain(`The net for ${expectedName} in 2026`);
});

test('a noun that is mistaken for a car still gets the fleet’s figure', async () => {
  expect((await getAnswer('How much did my wife and I make last year?')).body).toContain('your whole fleet in 2026');
});

test('a how-to question about an unknown car gets its article', async () => {
  expect(await getAnswer('I bought a Tesla, how do I add it?')).toMatchObject({
    topic: expect.stringMatching(/^Add/),
    confidential: false,
  });
});
