import { afterAll, expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);

it.each([
  ['privacy', 'This is not end-to-end encryption.'],
  ['terms', 'Teen Mental Wellness is made for'],
  ['crisis-protocol', 'No person is watching.'],
  ['licenses', 'The Research Foundation for Mental Hygiene'],
])('publishes /legal/%s without sign-in', async (name, expectedText) => {
  expect((await server.signedOutClient.inject({ url: `/legal/${name}` })).body).toContain(expectedText);
});
