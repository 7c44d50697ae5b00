import { openURL } from 'expo-linking';
import { sendSMSAsync } from 'expo-sms';
import { createNativeCrisisPorts } from '../../src/adapters/crisis';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: () => Promise.reject(new Error('No clipboard')) }));

const { dialer, smsComposer, clipboard } = createNativeCrisisPorts();

describe('crisis adapters', () => {
  it('dials a short code unchanged', async () => {
    await dialer.dialNumber('000');
    expect(openURL).toHaveBeenLastCalledWith('tel:000');
  });

  it('reports a device without a dialer', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler for tel:'));
    expect(await dialer.dialNumber('14416')).toBe('unavailable');
  });

  it('prefills the SMS composer', async () => {
    await smsComposer.composeMessage('85258', 'SHOUT');
    expect(sendSMSAsync).toHaveBeenLastCalledWith('85258', 'SHOUT');
  });

  it('reports a device without an SMS app', async () => {
    jest.mocked(sendSMSAsync).mockRejectedValueOnce(new Error('SMS service not available'));
    expect(await smsComposer.composeMessage('85258', 'SHOUT')).toBe('unavailable');
  });

  it('reports a failed copy', async () => {
    expect(await clipboard.copyText('14416')).toBe('unavailable');
  });
});
