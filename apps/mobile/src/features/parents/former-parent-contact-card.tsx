import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Grid } from '../../ui/layout';
import { ParentQuestionCard } from './parent-question-card';
import { useParentLink, useResolveFormerParentContact } from './use-parent-link';

/** Asks a user who has turned 18 whether to keep their parent as a contact. */
export function FormerParentContactCard() {
  const { t } = useTranslation('parents');
  const name = useParentLink().data?.formerParentContactName;
  const { mutate: resolveContact, isPending, variables, error } = useResolveFormerParentContact();

  if (!name) return null;
  return (
    <ParentQuestionCard
      parentName={name}
      title={t('formerContact.title', { name })}
      message={t('formerContact.message')}
      error={error}
    >
      <Grid columnCount={2} gap="sm">
        {[true, false].map((shouldKeep) => (
          <Button
            key={String(shouldKeep)}
            variant="secondary"
            size="small"
            label={t(shouldKeep ? 'formerContact.keep' : 'formerContact.remove')}
            loading={isPending && variables.shouldKeep === shouldKeep}
            disabled={isPending && variables.shouldKeep !== shouldKeep}
            onPress={() => resolveContact({ shouldKeep })}
          />
        ))}
      </Grid>
    </ParentQuestionCard>
  );
}
