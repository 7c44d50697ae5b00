export const PIN = '482913';
export const WRONG_PIN = '591724';

export async function createUserWithPin(server, options = {}) {
  const user = await server.createUser(options);
  await user.request('PUT /v1/pin', { body: { pin: null, newPin: PIN } });
  return user;
}

export function getLatestCode(server, email: string) {
  return /^\d{6}$/m.exec(server.inbox.listMessages(email)[0].text)[0];
}
