import { Share } from 'react-native';
import { nativeLinkSharer } from '../../src/adapters/supporters/native-link-sharer';

describe('nativeLinkSharer', () => {
  it('passes the text as the message of the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await nativeLinkSharer.shareText('A note? https://in.example.test/invite/in-1');
    expect(share).toHaveBeenCalledWith({ message: 'A note? https://in.example.test/invite/in-1' });
  });

  it('resolves to unavailable when the share sheet fails to open', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
    expect(await nativeLinkSharer.shareText('A note?')).toBe('unavailable');
  });
});
