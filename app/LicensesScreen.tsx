import { type ReactNode, useState } from 'react';

import { ListRow, PagedListView, Screen, Sheet, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { usePagedList } from '@/hooks/usePagedList';
import type { Page } from '@/types/items';
import type { LicenseNotice } from '@/types/licenses';

interface LicensedPackage {
  /** The package name. */
  id: string;
  notice: LicenseNotice;
}

function listPackages(notices: LicenseNotice[]): Page<LicensedPackage> {
  const packages = notices.flatMap((notice) => notice.packageNames.map((id) => ({ id, notice })));
  return {
    items: packages.sort((left, right) => (left.id < right.id ? -1 : 1)),
    nextCursor: null,
  };
}

export function LicensesScreen(): ReactNode {
  const { platform } = useServices();
  const list = usePagedList(['licenses'], () => platform.readLicenses().then(listPackages));
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);

  return (
    <Screen title="Licences" isScrollable={false}>
      <PagedListView
        list={list}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ListRow
            title={item.id}
            subtitle={item.notice.license}
            onPress={() => setOpenPackage(item)}
          />
        )}
        emptyState={null}
      />
      {openPackage && (
        <Sheet isOpen title={openPackage.id} onClose={() => setOpenPackage(null)}>
          <StyledText variant="caption" selectable>
            {openPackage.notice.text}
          </StyledText>
        </Sheet>
      )}
    </Screen>
  );
}
