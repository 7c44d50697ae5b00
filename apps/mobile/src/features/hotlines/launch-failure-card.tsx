import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { LaunchTarget } from './use-launcher';

/** Inline instead of a sheet, so that it also works inside a sheet, a banner and the error boundary. */
export function LaunchFailureCard({ target }: { target: LaunchTarget | null }) {
  const { t } = useTranslation('hotlines');
  const { clipboard } = useServices();
  const [copiedAddress, setCopiedAddress] = useState<string | null>(null);
  useAnnouncement(target && `${t(`unavailable.${target.channel}`)}\n${target.address}`);
  if (target === null) return null;

  const { channel, address } = target;
  const isCopied = copiedAddress === address;

  async function copyAddress(): Promise<void> {
    if ((await clipboard.copyText(address)) === 'copied') setCopiedAddress(address);
  }

  return (
    <Card role="alert" color="accentContainer">
      <Text variant="bodySmall">{t(`unavailable.${channel}`)}</Text>
      <Row wrap justify="space-between">
        <Text selectable variant={channel === 'chat' ? 'bodyStrong' : 'title'} script="latin">
          {address}
        </Text>
        <Button
          variant="secondary"
          size="small"
          icon={isCopied ? CheckIcon : CopyIcon}
          label={t(isCopied ? 'unavailable.copied' : 'unavailable.copy')}
          onPress={() => void copyAddress()}
        />
      </Row>
    </Card>
  );
}
