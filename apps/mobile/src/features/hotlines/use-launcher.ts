import { getDialString, type Hotline, type HotlineChannel } from '@wellness/domain';
import { useState } from 'react';
import { useServices } from '../../data/services-context';
import type { CrisisPorts, LaunchResult } from '../../ports/crisis-ports';

export interface LaunchTarget {
  channel: HotlineChannel;
  /** A phone number, or a URL when channel is 'chat'. */
  address: string;
  /** Prefills the SMS composer. */
  text?: string;
}

export function getHotlineTarget({ channel, chatUrl, phoneNumber, smsKeyword }: Hotline): LaunchTarget {
  return { channel, address: chatUrl ?? phoneNumber ?? '', text: smsKeyword };
}

function openTarget(ports: CrisisPorts, { channel, address, text = '' }: LaunchTarget): Promise<LaunchResult> {
  switch (channel) {
    case 'call':
      return ports.dialer.dialNumber(getDialString(address));
    case 'text':
      return ports.smsComposer.composeMessage(getDialString(address), text);
    case 'chat':
      return ports.linkOpener.openUrl(address);
  }
}

/** Opens the dialer, the SMS composer or a chat. Pass failedTarget to LaunchFailureCard. */
export function useLauncher() {
  const services = useServices();
  const [failedTarget, setFailedTarget] = useState<LaunchTarget | null>(null);

  function launchTarget(target: LaunchTarget): void {
    void openTarget(services, target).then((result) => setFailedTarget(result === 'opened' ? null : target));
  }

  return {
    failedTarget,
    launchTarget,
    dialNumber: (phoneNumber: string) => launchTarget({ channel: 'call', address: phoneNumber }),
  };
}
