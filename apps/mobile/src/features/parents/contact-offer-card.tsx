import type { EmergencyContact } from '@wellness/domain';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { useClearNotifications } from '../notifications/use-notifications';
import { ParentQuestionCard } from './parent-question-card';
import { useAcceptContactOffer, useParentLink } from './use-parent-link';

/** Renders nothing without an offer, or when the parent is among contacts. */
export function ContactOfferCard({ contacts }: { contacts: EmergencyContact[] }) {
  const { t } = useTranslation('parents');
  const parent = useParentLink().data?.parent;
  const { mutate: acceptOffer, isPending, error } = useAcceptContactOffer();
  useClearNotifications('contact_offer');

  if (!parent?.offeredPhoneNumber) return null;
  const { id, name, offeredPhoneNumber } = parent;
  if (contacts.some((contact) => contact.offeredByParentId === id || contact.phoneNumber === offeredPhoneNumber)) {
    return null;
  }
  return (
    <ParentQuestionCard
      parentName={name}
      title={t('offerCard.title', { name })}
      message={t('offerCard.message')}
      error={error}
    >
      <Button
        variant="secondary"
        size="small"
        icon={PlusIcon}
        label={t('offerCard.add', { name })}
        loading={isPending}
        onPress={() => acceptOffer()}
      />
    </ParentQuestionCard>
  );
}
