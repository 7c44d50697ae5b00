import type { LinkedChild } from '@wellness/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { artworks } from '../../ui/artworks';
import { ChipGroup } from '../../ui/chip';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { MissingListView } from '../contacts/list-states';
import { ChildPanel } from './child-panel';
import { DashboardFrame } from './dashboard-frame';
import { SendNoteFooter } from './note-composer';
import { useChildren } from './use-children';
import { useNoteForm } from './use-note-form';

interface ChildDashboardProps {
  child: LinkedChild;
  childSelector: ReactNode;
  isOutdated: boolean;
}

function ChildDashboard({ child, childSelector, isOutdated }: ChildDashboardProps) {
  const noteForm = useNoteForm(child.id);
  return (
    <DashboardFrame
      isOutdated={isOutdated}
      footer={child.hasConsent && <SendNoteFooter form={noteForm} childName={child.name} />}
    >
      {childSelector}
      <ChildPanel child={child} noteForm={noteForm} />
    </DashboardFrame>
  );
}

function ChildPanelSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={192} />
      <Skeleton height={20} width="60%" />
      <Skeleton height={112} radius={4} />
    </SkeletonGroup>
  );
}

export function ParentDashboardScreen() {
  const { t } = useTranslation(['consent-message', 'parents']);
  const query = useChildren();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  if (query.data === undefined) {
    return (
      <DashboardFrame>
        {query.isError ? (
          <MissingListView isFullScreen query={query} errorTitle={t('parents:dashboard.loadFailed')} />
        ) : (
          <ChildPanelSkeleton />
        )}
      </DashboardFrame>
    );
  }

  const linkedChildren = query.data.children;
  const child = linkedChildren.find(({ id }) => id === selectedId) ?? linkedChildren[0];
  if (child === undefined) {
    return (
      <DashboardFrame isOutdated={query.isRefetchError}>
        <StateView
          kind="empty"
          artwork={artworks.mail}
          title={t('dashboard.emptyTitle')}
          message={t('dashboard.emptyBody')}
        />
      </DashboardFrame>
    );
  }

  const childSelector = linkedChildren.length > 1 && (
    <ChipGroup
      label={t('dashboard.children')}
      options={linkedChildren.map(({ id, name }) => ({ value: id, label: name }))}
      value={child.id}
      onChange={setSelectedId}
    />
  );
  return (
    <ChildDashboard key={child.id} child={child} childSelector={childSelector} isOutdated={query.isRefetchError} />
  );
}
